import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';
import unionBy from 'lodash/unionBy.js';
import { canExtendCaseload } from '../../../rules/accessChanges.js';
import { getFormatter } from '../../../rules/formatter.js';
import { limits } from '../../../rules/limits.js';
import { describeTimes } from '../../../rules/occurrences.js';
import { addDays } from '../../../rules/time.js';
import { FieldError } from '../../http/errors.js';
import { findCaseloadGaps } from './coverage.js';
import { findDoubleBookings } from './doubleBookings.js';
import { attachGroups, buildGroups } from './groups.js';
import { collectClientIds, loadOccurrences } from './loadOccurrences.js';
import { reachesDate } from './seriesChanges.js';

export const getYearFrom = from => ({
  from,
  to: addDays(from, limits.scheduleRangeDays - 1),
});

const isNotCancelled = occurrence => !occurrence.cancelled;

/** The year from the first change that is still to come, or else from the first one. */
function getCheckedRange({ today }, { series, fromDate, onlyRuleDate }) {
  if (onlyRuleDate) {
    return { from: fromDate, to: fromDate };
  }
  const hasEnded = !reachesDate(series.periods.at(-1), today);
  const firstDate = max([fromDate, series.periods[0].firstDate]);
  return getYearFrom(hasEnded ? firstDate : max([firstDate, today]));
}

/** Returns the other assignments' occurrences that share a person with `occurrences`. */
async function loadNeighbors(context, occurrences) {
  if (occurrences.length === 0) {
    return [];
  }
  const [{ date: from, assignmentId }] = occurrences;
  const staffIds = new Set(occurrences.flatMap(({ staffId }) => staffId ?? []));
  const neighbors = await loadOccurrences(
    context,
    { from, to: occurrences.at(-1).endDate },
    {
      or: [
        { staffId: { in: [...staffIds] } },
        { clientIds: { includesAny: collectClientIds(occurrences) } },
      ],
    },
  );
  return neighbors.filter(
    neighbor =>
      isNotCancelled(neighbor) && neighbor.assignmentId !== assignmentId,
  );
}

function describeDoubleBooking(writer, { personId, other, count }) {
  const { translate, format, clientsById } = writer;
  const isStaff = personId === other.staffId;
  return {
    code: isStaff ? 'staff_double_booked' : 'client_double_booked',
    message: translate('schedule.doubleBooked', {
      name: isStaff ? other.staffName : clientsById[personId].displayName,
      day: format.toDay(other.start),
      times: describeTimes(format, other),
      count,
    }),
  };
}

/** Throws a 400 for a gap that a support caseload must not fill. */
function describeGap({ translate, format, clientsById, actor }, gap) {
  const { staffId, staffName, clientId, runs, isLongTerm } = gap;
  const names = { staffName, clientName: clientsById[clientId].displayName };
  if (isLongTerm) {
    throw new FieldError('staffId', 'long_term_off_caseload', names);
  }
  if (!canExtendCaseload(actor, staffId)) {
    throw new FieldError('staffId', 'off_caseload', names);
  }
  const dates = runs.map(({ startDate, endDate }) =>
    [...new Set([startDate, endDate])].map(format.toMonthDay).join(' – '),
  );
  const message = translate('schedule.supportCaseload', {
    ...names,
    dates: dates.join(', '),
  });
  return { staffId, clientId, runs, ...names, message };
}

/**
 * Returns `{ warnings, caseloadGaps }` for a proposal. Listeners of
 * `assignment.checking` get the series' coming year, and may add warnings.
 */
export async function checkProposal(context, proposal) {
  const { store, actor, organization, translate, today } = context;
  const { calendar, series, stored, fromDate, onlyRuleDate } = proposal;
  const range = getCheckedRange(context, proposal);
  const changed = calendar
    .listOccurrences(series, range)
    .filter(isNotCancelled)
    .filter(({ ruleDate }) =>
      onlyRuleDate ? ruleDate === onlyRuleDate : ruleDate >= fromDate,
    );
  const comingYear = calendar.listOccurrences(series, getYearFrom(today));
  const proposed = unionBy(comingYear.filter(isNotCancelled), changed, 'id');
  const neighbors = await loadNeighbors(context, changed);
  const groups = buildGroups([...proposed, ...neighbors]);
  const occurrences = attachGroups(proposed, groups);

  const latestPeriod = series.periods.at(-1);
  const continuesAfterRange =
    !onlyRuleDate && reachesDate(latestPeriod, addDays(range.to, 1));
  const gaps = await findCaseloadGaps(
    context,
    changed,
    continuesAfterRange ? latestPeriod : null,
  );
  const clients = await store.clients.findAll({
    where: { id: { in: collectClientIds([...changed, latestPeriod]) } },
    fields: ['displayName'],
  });
  const clientsById = keyBy(clients, 'id');
  const format = getFormatter(translate.lng, organization.timezone);
  const writer = { translate, format, clientsById, actor };

  const warnings = findDoubleBookings(attachGroups(changed, groups), [
    ...occurrences,
    ...attachGroups(neighbors, groups),
  ]).map(booking => describeDoubleBooking(writer, booking));
  const caseloadGaps = gaps.map(gap => describeGap(writer, gap));
  const assignment = { ...latestPeriod, id: stored?.id };
  await context.emitEvent('assignment.checking', {
    assignment,
    occurrences,
    warnings,
  });
  return { warnings, caseloadGaps };
}
