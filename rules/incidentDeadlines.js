import max from 'lodash/max.js';
import sortBy from 'lodash/sortBy.js';
import { openIncidentStatuses } from './incidents.js';
import { addDays, addMinutes, toInstant, toLocalDate } from './time.js';

// Indexed by weekday, from Sunday. Holidays aren't known, so a deadline is
// never later than the real one.
const DAYS_TO_NEXT_WORKDAY = [1, 1, 1, 1, 1, 3, 2];

const getNextWorkday = date =>
  addDays(date, DAYS_TO_NEXT_WORKDAY[new Date(date).getUTCDay()]);

/** An empty list of `types` or `severities` matches every one. */
const matchesRule = (incident, { types, severities }) =>
  (types.length === 0 || types.includes(incident.type)) &&
  (severities.length === 0 || severities.includes(incident.severity));

/** A rule with both `hours` and `nextWorkdayTime` is due at the later of the two. */
function getDueAt({ occurredAt, discoveredAt }, rule, timeZone) {
  const start =
    rule.countsFrom === 'discovery' ? (discoveredAt ?? occurredAt) : occurredAt;
  const afterHours = addMinutes(start, (rule.hours ?? 0) * 60);
  if (!rule.nextWorkdayTime) {
    return afterHours;
  }
  const workday = getNextWorkday(toLocalDate(start, timeZone));
  return max([afterHours, toInstant(workday, rule.nextWorkdayTime, timeZone)]);
}

/**
 * Returns `{ ruleId, name, dueAt }` for each of `rules` under which an open
 * `incident` has yet to be reported, the soonest first.
 */
export function getPendingDeadlines(incident, rules, timeZone) {
  const { status, voidedAt, occurredAt, reports } = incident;
  if (voidedAt || !occurredAt || !openIncidentStatuses.includes(status)) {
    return [];
  }
  const deadlines = rules
    .filter(rule => matchesRule(incident, rule))
    .filter(rule => !reports.some(report => report.ruleId === rule.id))
    .map(rule => ({
      ruleId: rule.id,
      name: rule.name,
      dueAt: getDueAt(incident, rule, timeZone),
    }));
  return sortBy(deadlines, 'dueAt');
}
