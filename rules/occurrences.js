// An occurrence is one date of an assignment. With a service it is a visit, and
// without one an activity.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { addDays, addMinutes, countDays, countMinutes } from './time.js';

export const MAX_OCCURRENCE_DAYS = 7;
/** How far ahead the dashboard counts the occurrences that need cover. */
export const COVER_NOTICE_DAYS = 14;
export const EARLY_CLOCK_IN_MINUTES = 120;
const LATE_AFTER_MINUTES = 10;

export const isVisit = occurrence => Boolean(occurrence.serviceId);

/** A cancelled visit stays open to the worker who had already started it offline. */
export const isWorkable = occurrence =>
  isVisit(occurrence) &&
  (!occurrence.cancelled || occurrence.shifts.length > 0);

export const touchesRange = ({ date, endDate }, from, to) =>
  date <= to && endDate >= from;

export const getOccurrenceId = ({ assignmentId, occurrenceStart }) =>
  `${assignmentId}:${occurrenceStart}`;

export const getPlannedMinutes = ({ start, end }) => countMinutes(start, end);

export const isLateAt = (occurrence, instant) =>
  instant > addMinutes(occurrence.start, LATE_AFTER_MINUTES);

/** A visit soon after midnight opens the evening before, for a worker who is early. */
export const hasClockInOpened = ({ date, start }, { today, now }) =>
  date <= today || start <= addMinutes(now, EARLY_CLOCK_IN_MINUTES);

export const listDates = (from, to) =>
  range(countDays(from, to) + 1).map(offset => addDays(from, offset));

/** Returns a Map from each date to the `occurrences` that touch it. */
export function groupByDate(occurrences) {
  const occurrencesByDate = new Map();
  for (const occurrence of occurrences) {
    for (const date of listDates(occurrence.date, occurrence.endDate)) {
      if (!occurrencesByDate.has(date)) {
        occurrencesByDate.set(date, []);
      }
      occurrencesByDate.get(date).push(occurrence);
    }
  }
  return occurrencesByDate;
}

/** `occurrence` has the `shifts` worked for it and its `absentClientIds`. */
export function getOccurrenceStatus(occurrence, now) {
  const { shifts, absentClientIds, clientIds, start, end } = occurrence;
  if (shifts.length > 0) {
    return shifts.every(shift => shift.effectiveEnd) ? 'done' : 'running';
  }
  const isEveryoneAbsent =
    absentClientIds.length > 0 &&
    clientIds.every(id => absentClientIds.includes(id));
  if (occurrence.cancelled || isEveryoneAbsent) {
    return 'cancelled';
  }
  if (now >= end) {
    return isVisit(occurrence) ? 'missed' : 'done';
  }
  if (isVisit(occurrence)) {
    return isLateAt(occurrence, now) ? 'late' : 'upcoming';
  }
  return now >= start ? 'running' : 'upcoming';
}

/** Tells whether a visit is over, and one of its clients has no shift and no absence. */
export const hasUnrecordedClient = (occurrence, now) =>
  isVisit(occurrence) &&
  !occurrence.cancelled &&
  now >= occurrence.end &&
  occurrence.clientIds.some(
    id =>
      !occurrence.absentClientIds.includes(id) &&
      !occurrence.shifts.some(shift => shift.clientId === id),
  );

/** Sums the ended `shifts`. Time that several of them share counts once. */
export function countWorkedMinutes(shifts) {
  let minutes = 0;
  let countedUntil = '';
  for (const shift of sortBy(shifts, 'effectiveStart')) {
    const { effectiveStart: start, effectiveEnd: end } = shift;
    if (end && end > countedUntil) {
      minutes += countMinutes(start > countedUntil ? start : countedUntil, end);
      countedUntil = end;
    }
  }
  return minutes;
}

/** Returns the visit that needs its worker now: the running one, or else the next to start. */
export const findCurrentVisit = visits =>
  visits.find(({ status }) => status === 'running') ??
  visits.find(({ status }) => ['late', 'upcoming'].includes(status));

export const joinClientNames = ({ clients }) =>
  clients.map(client => client.displayName).join(', ');

/** Writes the occurrence's times, with weekdays if it passes midnight. */
export function describeTimes(format, { start, end, date, endDate }) {
  return date === endDate
    ? format.toTimeRange(start, end)
    : [start, end]
        .map(
          instant => `${format.toWeekday(instant)} ${format.toTime(instant)}`,
        )
        .join(' – ');
}
