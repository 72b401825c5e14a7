// Reads occurrences without the caller's scope. `presentOccurrences` applies it.
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { isDischargedBefore } from '../../../rules/clientDetails.js';
import { MAX_OCCURRENCE_DAYS } from '../../../rules/occurrences.js';
import { addDays } from '../../../rules/time.js';
import { createDayRangeFilter } from '../../store/filters.js';
import { Calendar } from './Calendar.js';
import {
  applyWorkedGroupIds,
  attachGroups,
  buildGroups,
  isGroupVisit,
} from './groups.js';

export const collectClientIds = occurrences => [
  ...new Set(occurrences.flatMap(occurrence => occurrence.clientIds)),
];

/** Returns the plan filter for one staff member, one client, both or neither. */
export const createPersonFilter = ({ staffId, clientId }) => ({
  ...(staffId && { staffId }),
  ...(clientId && { clientIds: { includesAny: [clientId] } }),
});

/** Returns the plans in `range` that match `where`, as `Calendar.listOccurrences` takes them. */
export async function loadPlans({ orgStore, organization }, range, where) {
  const { from, to } = range;
  const { timezone } = organization;
  const earliestDate = addDays(from, -MAX_OCCURRENCE_DAYS);
  const touchesRange = {
    ...createDayRangeFilter('start', { from: earliestDate, to }, timezone),
    ...createDayRangeFilter('end', { from }, timezone),
  };
  const repeats = {
    recurrence: { ne: null },
    ...createDayRangeFilter('start', { to }, timezone),
  };
  const isInForce = {
    or: [
      { recurrence: null, ...touchesRange },
      { ...repeats, lastDate: null },
      { ...repeats, lastDate: { gte: earliestDate } },
    ],
  };
  const periodQuery = { where: { and: [where, isInForce] } };
  const assignments = await orgStore.assignments.findAll(periodQuery);
  const periods = [
    ...assignments.map(each => ({ ...each, assignmentId: each.id })),
    ...(await orgStore.assignmentPeriods.findAll(periodQuery)),
  ];
  const exceptions = await orgStore.assignmentExceptions.findAll({
    where: { and: [where, touchesRange] },
  });
  const replaced = await orgStore.assignmentExceptions.findAll({
    where: {
      assignmentId: { in: periods.map(period => period.assignmentId) },
      ruleDate: { gte: earliestDate, lte: to },
    },
    fields: ['assignmentId', 'ruleDate'],
  });
  return { periods, exceptions, replaced };
}

async function expandPlans(context, range, where) {
  const calendar = new Calendar(context.organization.timezone);
  return calendar.listOccurrences(
    await loadPlans(context, range, where),
    range,
  );
}

/** Returns `occurrences`, which are in time order, with their groups. */
export async function loadGroups(context, occurrences) {
  const visits = occurrences.filter(isGroupVisit);
  if (visits.length === 0) {
    return occurrences;
  }
  const candidates = await expandPlans(
    context,
    { from: visits[0].date, to: visits.at(-1).date },
    {
      clientCount: { gt: 1 },
      serviceId: { in: uniq(visits.map(each => each.serviceId)) },
    },
  );
  const groupsByOccurrenceId = buildGroups(candidates);
  await applyWorkedGroupIds(
    context,
    uniq(visits.flatMap(({ id }) => groupsByOccurrenceId.get(id) ?? [])),
  );
  return attachGroups(occurrences, groupsByOccurrenceId);
}

/** Keeps the clients who pass `isKept(clientId, occurrence)`, and drops emptied occurrences. */
export const filterClients = (occurrences, isKept) =>
  occurrences.flatMap(occurrence => {
    const clientIds = occurrence.clientIds.filter(id => isKept(id, occurrence));
    if (clientIds.length === occurrence.clientIds.length) {
      return occurrence;
    }
    return clientIds.length > 0 ? { ...occurrence, clientIds } : [];
  });

async function removeDischargedClients({ orgStore }, occurrences) {
  const clients = await orgStore.clients.findAll({
    where: {
      id: { in: collectClientIds(occurrences) },
      dischargedOn: { ne: null },
    },
    fields: ['dischargedOn'],
  });
  const dischargedById = keyBy(clients, 'id');
  return filterClients(
    occurrences,
    (id, { date }) =>
      !dischargedById[id] || !isDischargedBefore(dischargedById[id], date),
  );
}

/** Returns the occurrences in `range`, `{ from, to, limit? }`, whose plan matches `where`. */
export async function loadOccurrences(context, range, where = {}) {
  const occurrences = await expandPlans(context, range, where);
  return removeDischargedClients(
    context,
    await loadGroups(context, occurrences),
  );
}
