import chunk from 'lodash/chunk.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { attendanceOutcomes } from '../../../rules/attendance.js';
import { isVisit, listDates } from '../../../rules/occurrences.js';
import { toSearchText } from '../../../rules/searchText.js';
import { addDays } from '../../../rules/time.js';
import { FieldError } from '../../http/errors.js';
import { createDayRangeFilter } from '../../store/filters.js';
import { createCaseloadFilter } from '../../store/scopes.js';
import { readSchedule } from '../schedule/occurrences.js';
import { rosterShiftFields } from '../schedule/presentOccurrences.js';
import { findUncancelledShifts } from '../shifts/queries.js';
import { buildAttendanceRows } from './attendanceRows.js';

// Long periods are read in parts, to keep memory flat.
const DAYS_PER_PART = 31;
const MAX_LISTED_VISITS = 50000;

async function readRows(context, { from, to }) {
  const { store, actor, organization, query } = context;
  const people = pick(query, 'staffId', 'clientId');
  // A shift can start on the day before or after its occurrence.
  const occurrences = await readSchedule(
    context,
    { ...people, everyone: true, from: addDays(from, -1), to: addDays(to, 1) },
    Infinity,
  );
  const shifts = await findUncancelledShifts(store.shifts, {
    where: {
      and: [people, createCaseloadFilter(actor)],
      ...createDayRangeFilter(
        'effectiveStart',
        { from, to },
        organization.timezone,
      ),
    },
    fields: [
      ...rosterShiftFields,
      'groupId',
      'clientName',
      'serviceName',
      'serviceDate',
    ],
  });
  const chosenId = query[`${query.by}Id`];
  return buildAttendanceRows(
    query.by,
    occurrences.filter(isVisit),
    shifts,
  ).filter(
    ({ date, personId }) =>
      date >= from && date <= to && (!chosenId || personId === chosenId),
  );
}

async function* readParts(context) {
  const dates = listDates(context.query.from, context.query.to);
  for (const part of chunk(dates, DAYS_PER_PART)) {
    yield readRows(context, { from: part[0], to: part.at(-1) });
  }
}

/** Returns each visit of the period that has an outcome, in time order. */
export async function listAttendanceVisits(context) {
  let rows = [];
  for await (const part of readParts(context)) {
    rows = rows.concat(part);
    if (rows.length > MAX_LISTED_VISITS) {
      throw new FieldError('to', 'schedule_too_large', {
        limit: MAX_LISTED_VISITS,
      });
    }
  }
  return rows;
}

const createTotals = (by, row) => ({
  id: row.personId,
  name: row[`${by}Name`],
  plannedMinutes: 0,
  workedMinutes: 0,
  counts: Object.fromEntries(attendanceOutcomes[by].map(name => [name, 0])),
});

/** Returns each person's minutes and count of each outcome, by name. */
export async function sumAttendance(context) {
  const totalsById = new Map();
  for await (const part of readParts(context)) {
    for (const row of part) {
      const totals =
        totalsById.get(row.personId) ?? createTotals(context.query.by, row);
      totals.plannedMinutes += row.plannedMinutes;
      totals.workedMinutes += row.workedMinutes;
      totals.counts[row.outcome] += 1;
      totalsById.set(row.personId, totals);
    }
  }
  return sortBy([...totalsById.values()], ({ name }) => toSearchText(name));
}
