// How routes and other features read the schedule.
import uniq from 'lodash/uniq.js';
import { COVER_NOTICE_DAYS, listDates } from '../../../rules/occurrences.js';
import { hasPermission } from '../../../rules/permissions.js';
import { addDays } from '../../../rules/time.js';
import { ForbiddenError } from '../../http/errors.js';
import { loadCoverage } from './coverage.js';
import {
  createPersonFilter,
  loadOccurrences,
  loadPlans,
} from './loadOccurrences.js';
import { presentOccurrences } from './presentOccurrences.js';

const MAX_LISTED_OCCURRENCES = 20000;

/** Returns the organization's occurrences that aren't cancelled, whoever asks. */
export async function findOccurrences(context, { from, to, clientIds }) {
  const where = clientIds && { clientIds: { includesAny: clientIds } };
  const occurrences = await loadOccurrences(context, { from, to }, where);
  return occurrences.filter(occurrence => !occurrence.cancelled);
}

/** Other people's schedules need `schedule-manage`, and keep to the caseload. */
async function createScheduleFilter({ store, actor }, query) {
  const { staffId, clientId, everyone } = query;
  const mayReadOthers = hasPermission(actor, 'schedule-manage');
  if (!mayReadOthers && (everyone || (staffId && staffId !== actor.id))) {
    throw new ForbiddenError();
  }
  if (clientId) {
    await store.clients.get(clientId, { fields: [] });
  }
  const isOwn = !mayReadOthers || !(everyone || staffId || clientId);
  return createPersonFilter({ staffId: isOwn ? actor.id : staffId, clientId });
}

/**
 * Returns the occurrences that touch the dates `from` through `to`, as the caller
 * may see them: their own, or those of `staffId`, `clientId` or `everyone`.
 * Throws a 400 if there are more than `limit`.
 */
export async function readSchedule(
  context,
  query,
  limit = MAX_LISTED_OCCURRENCES,
) {
  const where = await createScheduleFilter(context, query);
  const occurrences = await loadOccurrences(
    context,
    { ...query, limit },
    where,
  );
  return presentOccurrences(context, occurrences);
}

/** Returns today's visits that nobody has started in time. */
export async function findLateVisits(context) {
  const query = { from: context.today, to: context.today, everyone: true };
  const occurrences = await readSchedule(context, query);
  return occurrences.filter(({ status }) =>
    ['late', 'missed'].includes(status),
  );
}

/** Returns the staff who have a plan in `range`, and lack its client on any date of `range`. */
async function findStaffIdsWithGaps(context, range) {
  const { periods, exceptions } = await loadPlans(context, range, {
    staffId: { ne: null },
  });
  const plans = [...periods, ...exceptions];
  const isCovered = await loadCoverage(context, plans);
  const dates = listDates(range.from, range.to);
  const hasGap = ({ staffId, clientIds }) =>
    clientIds.some(id => dates.some(date => !isCovered(staffId, id, date)));
  return uniq(plans.filter(hasGap).map(plan => plan.staffId));
}

/** Returns the coming occurrences that need cover, without expanding everyone's plans. */
export async function findUncoveredVisits(context) {
  const { today } = context;
  const range = { from: today, to: addDays(today, COVER_NOTICE_DAYS - 1) };
  const candidates = await loadOccurrences(context, range, {
    staffId: { in: await findStaffIdsWithGaps(context, range) },
  });
  const occurrences = await presentOccurrences(context, candidates);
  return occurrences.filter(occurrence => occurrence.needsCover);
}
