// A proposal is a series as a request would leave it: `{ calendar, series, stored,
// fromDate, onlyRuleDate }`. The last two tell which occurrences it changes.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { v7 as createId } from 'uuid';
import { setRuleEnd } from '../../../rules/recurrence.js';
import { newAssignmentSchema } from '../../../rules/schemas/schedule.js';
import { addDays, countDays } from '../../../rules/time.js';
import { FieldError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { parseInput } from '../../http/requestInput.js';
import { Calendar } from './Calendar.js';
import { loadChangeTarget } from './changeTarget.js';
import { resolvePlanFields } from './planFields.js';
import { changeFrom, changeOccurrence, replacePlan } from './seriesChanges.js';

const requestOptions = ['scope', 'occurrenceStart', 'addSupportCaseload'];

export async function proposeAssignment(context) {
  const { organization, body, now } = context;
  const calendar = new Calendar(organization.timezone);
  const plan = await resolvePlanFields(context, body, body.start);
  const identity = { id: body.id ?? createId(), createdAt: now };
  return {
    calendar,
    series: replacePlan(calendar, identity, plan),
    fromDate: calendar.getDate(plan.start),
  };
}

/** Returns the fields of the request that differ from `edited`, checked together. */
function readChanges(context, edited) {
  const changes = pickBy(
    extractChanges(edited, omit(context.body, requestOptions)),
    (value, field) => !isEqual(value, edited[field]),
  );
  const plan = omit({ ...edited, ...changes }, 'id');
  parseInput(newAssignmentSchema, plan, context.translate);
  return resolvePlanFields(context, changes, plan.start);
}

/** Returns the series' new `{ recurrence, anchorDate }`, or null if its dates stay. */
function getPattern({ calendar, series, scope }, edited, changes) {
  const startDate = calendar.getDate(changes.start ?? edited.start);
  const dayShift = countDays(calendar.getDate(edited.start), startDate);
  const hasNewRule = 'recurrence' in changes;
  if (dayShift === 0 && !hasNewRule) {
    return null;
  }
  const { lastDate } = series.periods.at(-1);
  const recurrence = hasNewRule
    ? changes.recurrence
    : edited.recurrence &&
      setRuleEnd(edited.recurrence, lastDate && addDays(lastDate, dayShift));
  if (scope === 'following' || !recurrence) {
    return { recurrence, anchorDate: startDate };
  }
  const period =
    series.periods.findLast(each => each.firstDate <= edited.ruleDate) ??
    edited;
  const anchorDate = addDays(calendar.getDate(period.start), dayShift);
  return { recurrence, anchorDate };
}

/** "This and following" may move to an earlier date, but not past another occurrence. */
function getEarliestChangedDate(
  { calendar, series, scope, fromDate },
  pattern,
) {
  if (scope !== 'following' || !pattern || pattern.anchorDate >= fromDate) {
    return fromDate;
  }
  const passedDates = series.periods.flatMap(period =>
    calendar.listStartDates(period, pattern.anchorDate, addDays(fromDate, -1)),
  );
  if (passedDates.length > 0) {
    throw new FieldError('start', 'before_previous_occurrence');
  }
  return pattern.anchorDate;
}

function applyChanges(target, edited, changes) {
  const { calendar, series, scope } = target;
  const plan = { ...edited, ...changes };
  const startDate = calendar.getDate(plan.start);
  if (scope === 'single' && !plan.cancelled) {
    return { series: replacePlan(calendar, series, plan), fromDate: startDate };
  }
  if (scope === 'this' || scope === 'single') {
    if ('recurrence' in changes) {
      throw new FieldError('recurrence', 'rule_of_one_occurrence');
    }
    return {
      series: changeOccurrence(series, edited, changes),
      fromDate: startDate,
      onlyRuleDate: edited.ruleDate,
    };
  }
  const pattern = getPattern(target, edited, changes);
  const fromDate = getEarliestChangedDate(target, pattern);
  return {
    series: changeFrom(calendar, series, fromDate, {
      fields: omit(changes, 'start', 'end', 'recurrence', 'cancelled'),
      times: (changes.start || changes.end) && pick(plan, 'start', 'end'),
      pattern,
      editedDate: edited.ruleDate,
    }),
    fromDate,
  };
}

export async function proposeChange(context) {
  const target = await loadChangeTarget(context, context.body);
  const edited = target.occurrence ?? context.record;
  const changes = await readChanges(context, edited);
  return {
    calendar: target.calendar,
    stored: target.series,
    ...applyChanges(target, edited, changes),
  };
}
