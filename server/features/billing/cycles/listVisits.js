import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { createClientNameFilter } from '../../clients/queries.js';
import { readOffset, toOffsetPage } from '../offsetPages.js';
import { assessCycle } from './assessCycle.js';

/** A visit's holds depend on the visits before it, so a page starts at the first. */
async function listAssessedVisits(context, clientFilter) {
  const { record: cycle, query } = context;
  const clientIds = query.q && new Set(clientFilter.clientId.in);
  const isSelected = ({ visit, holds, isHeld }) =>
    isHeld === query.held &&
    (!clientIds || clientIds.has(visit.clientId)) &&
    (!query.holdCode ||
      holds.some(hold => hold.code === query.holdCode && !hold.release));

  const neededCount = readOffset(query) + query.limit + 1;
  const matches = [];
  for await (const assessments of assessCycle(context, cycle)) {
    matches.push(...assessments.filter(isSelected));
    if (matches.length >= neededCount) {
      break;
    }
  }
  const page = toOffsetPage(matches, query);
  const items = page.items.map(({ visit, lines, holds }) => ({
    id: visit.id,
    evvStatus: visit.evvStatus,
    missingClientFields: visit.missingClientFields,
    lines,
    holds,
  }));
  return { ...page, items };
}

async function listBilledVisits({ store, record: cycle, query }, clientFilter) {
  const page = await store.billingLines.list({
    ...query,
    where: { ...clientFilter, cycleId: cycle.id, dayIndex: 0 },
    fields: ['shiftId'],
    sort: 'serviceDate',
  });
  const where = { shiftId: { in: page.items.map(line => line.shiftId) } };
  const lines = await store.billingLines.findAll({ where, sort: 'dayIndex' });
  const linesByShift = groupBy(lines, 'shiftId');
  const releases = await store.holdReleases.findAll({ where });
  const releasesByShift = groupBy(releases, 'shiftId');
  const items = page.items.map(({ shiftId }) => ({
    id: shiftId,
    lines: linesByShift[shiftId],
    holds: (releasesByShift[shiftId] ?? []).map(release => ({
      code: release.code,
      release,
    })),
  }));
  return { ...page, items };
}

/** Lists an open cycle's ready or held visits, or a locked cycle's billed ones. */
export async function listCycleVisits(context) {
  const { orgStore, record: cycle, query } = context;
  if (query.held && cycle.status !== 'open') {
    return { items: [], nextCursor: null };
  }
  const clientFilter = await createClientNameFilter(orgStore, query.q);
  const page =
    cycle.status === 'open'
      ? await listAssessedVisits(context, clientFilter)
      : await listBilledVisits(context, clientFilter);
  const shifts = await orgStore.shifts.findAll({
    where: { id: { in: page.items.map(visit => visit.id) } },
    fields: [
      'clientId',
      'clientName',
      'serviceId',
      'serviceName',
      'serviceCode',
      'staffName',
      'serviceDate',
      'effectiveStart',
      'effectiveEnd',
      'logId',
      'logStatus',
    ],
  });
  const shiftsById = keyBy(shifts, 'id');
  const items = page.items.map(visit => ({
    ...shiftsById[visit.id],
    ...visit,
    carried: shiftsById[visit.id].serviceDate < cycle.periodStart,
    units: sumBy(visit.lines, 'units'),
    amountCents: sumBy(visit.lines, 'amountCents'),
  }));
  return { ...page, items };
}
