// Which occurrences a change or a cancellation applies to. Worked ones never change.
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { addDays, getStartOfDay } from '../../../rules/time.js';
import {
  ConflictError,
  FieldError,
  ForbiddenError,
} from '../../http/errors.js';
import { canReadClient } from '../../store/scopes.js';
import { findUncancelledShifts } from '../shifts/queries.js';
import { Calendar } from './Calendar.js';
import { loadSeries } from './series.js';
import { reachesDate } from './seriesChanges.js';

/** Returns the occurrence columns of the shifts and staff times that match `where`. */
async function findWork({ orgStore }, where) {
  const query = { where, fields: ['assignmentId', 'occurrenceStart'] };
  const shifts = await findUncancelledShifts(orgStore.shifts, query);
  const staffTimes = await orgStore.staffTimes.findAll(query);
  return [...shifts, ...staffTimes];
}

async function requireUnworked(context, { assignmentId, occurrenceStart }) {
  const work = await findWork(context, { assignmentId, occurrenceStart });
  if (work.length > 0) {
    throw new ConflictError('occurrence_worked');
  }
}

async function requireNoLaterWork(context, { assignmentId, ruleDate }) {
  const { timezone } = context.organization;
  const work = await findWork(context, {
    assignmentId,
    occurrenceStart: { gte: getStartOfDay(addDays(ruleDate, 1), timezone) },
  });
  if (work.length > 0) {
    throw new ConflictError('later_occurrence_worked');
  }
}

/** Returns a Map from each series' id to its first date after the worked and missed ones. */
export async function findFirstOpenDates(context, calendar, seriesList) {
  const { today, now } = context;
  const currentWork = await findWork(context, {
    assignmentId: { in: seriesList.map(({ id }) => id) },
    occurrenceStart: { gte: getStartOfDay(today, calendar.timeZone) },
  });
  const workById = groupBy(currentWork, 'assignmentId');
  return new Map(
    seriesList.map(series => {
      const hasEndedToday = calendar.findOccurrence(series, today)?.end <= now;
      const datesAfterWork = (workById[series.id] ?? []).map(work =>
        addDays(calendar.getDate(work.occurrenceStart), 1),
      );
      const firstUnendedDate = addDays(today, hasEndedToday ? 1 : 0);
      return [series.id, max([firstUnendedDate, ...datesAfterWork])];
    }),
  );
}

async function findFromDate(context, { calendar, series, scope, occurrence }) {
  if (scope === 'all') {
    const openDates = await findFirstOpenDates(context, calendar, [series]);
    return openDates.get(series.id);
  }
  await requireUnworked(context, occurrence);
  if (scope === 'following') {
    await requireNoLaterWork(context, occurrence);
  }
  return occurrence.ruleDate;
}

/** The caller must have every client whom `series` names from `fromDate` on. */
function requireWholeGroup({ actor }, series, fromDate) {
  const plans = [
    ...series.periods.filter(period => reachesDate(period, fromDate)),
    ...series.exceptions.filter(exception => exception.ruleDate >= fromDate),
  ];
  const clientIds = plans.flatMap(plan => plan.clientIds);
  if (!clientIds.every(id => canReadClient(actor, id))) {
    throw new ForbiddenError('group_outside_caseload');
  }
}

/**
 * Resolves `{ scope, occurrenceStart }` against the `:id` assignment. The scope
 * is by default `this` with an `occurrenceStart`, and `all` without one. It
 * becomes `single` for an assignment that has never repeated.
 */
export async function loadChangeTarget(context, request) {
  const { organization, record } = context;
  const calendar = new Calendar(organization.timezone);
  const series = await loadSeries(context, record);
  const isSingle = series.periods.every(period => !period.recurrence);
  const occurrenceStart = isSingle ? record.start : request.occurrenceStart;
  const defaultScope = occurrenceStart ? 'this' : 'all';
  const scope = isSingle ? 'single' : (request.scope ?? defaultScope);
  if (!occurrenceStart && scope !== 'all') {
    throw new FieldError('occurrenceStart', 'required');
  }
  const occurrence =
    occurrenceStart &&
    calendar.findOccurrence(series, calendar.getDate(occurrenceStart));
  if (occurrenceStart && !occurrence) {
    throw new ConflictError('occurrence_gone');
  }
  const target = { calendar, series, scope, occurrence };
  const fromDate = await findFromDate(context, target);
  requireWholeGroup(
    context,
    series,
    min([fromDate, occurrence?.ruleDate, context.today]),
  );
  return { ...target, fromDate };
}
