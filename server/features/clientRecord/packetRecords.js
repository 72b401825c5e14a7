import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { FieldError } from '../../http/errors.js';
import { createRangeFilter } from '../../store/filters.js';
import { findObservations } from '../goals/observations.js';
import { attachDeadlines } from '../incidents/deadlines.js';
import { attachActivities } from '../shifts/activities.js';
import { computeClientFigures } from './figures.js';

const MAX_PACKET_RECORDS = 2000;
const MAX_PACKET_CHARACTERS = 5000000;
const recordTables = ['serviceLogs', 'caseNotes', 'incidents'];

function requireWithinLimit(size, limit) {
  if (size > limit) {
    throw new FieldError('to', 'packet_too_large', {
      records: MAX_PACKET_RECORDS,
      characters: MAX_PACKET_CHARACTERS,
    });
  }
}

const countCharacters = ({ narrative = '', body = '', followUp = '' }) =>
  narrative.length + body.length + followUp.length;

async function countRecords(store, where) {
  let count = 0;
  for (const table of recordTables) {
    count += await store[table].count(where);
  }
  return count;
}

/** Returns `logs` as `writeServiceLog` takes them, in a fixed number of queries. */
async function attachVisits(context, logs) {
  const shiftIds = { in: logs.map(log => log.shiftId) };
  const shifts = await context.orgStore.shifts.findAll({
    where: { id: shiftIds },
  });
  const shiftsById = keyBy(await attachActivities(context, shifts), 'id');
  const observationsByShiftId = groupBy(
    await findObservations(context, { shiftId: shiftIds }),
    'shiftId',
  );
  return logs.map(log => ({
    ...log,
    shift: shiftsById[log.shiftId],
    observations: observationsByShiftId[log.shiftId] ?? [],
  }));
}

/** Reads what the caller may see of a client's records for the dates in `range`. */
export async function loadPacketRecords(context, clientId, range) {
  const { store } = context;
  const inPeriod = { clientId, ...createRangeFilter('serviceDate', range) };
  const where = { ...inPeriod, submittedAt: { ne: null }, voidedAt: null };
  requireWithinLimit(await countRecords(store, where), MAX_PACKET_RECORDS);
  const findRecords = table => store[table].findAll({ where });
  const logs = await attachVisits(context, await findRecords('serviceLogs'));
  const notes = await findRecords('caseNotes');
  const incidents = await findRecords('incidents');
  requireWithinLimit(
    sumBy([...logs, ...notes, ...incidents], countCharacters),
    MAX_PACKET_CHARACTERS,
  );
  return {
    logs: sortBy(logs, 'shift.effectiveStart'),
    notes: sortBy(notes, 'serviceDate', 'createdAt'),
    incidents: await attachDeadlines(context, sortBy(incidents, 'occurredAt')),
    figures: await computeClientFigures(context, clientId, range),
    voidedCount: await countRecords(store, {
      ...inPeriod,
      voidedAt: { ne: null },
    }),
  };
}
