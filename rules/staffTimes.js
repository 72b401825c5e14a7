// A staff time is a worker's own start and end on a group's roster. It is paid
// like a shift, and has no client, so it is never billed.
import max from 'lodash/max.js';
import { MAX_DISTANCE_M } from './location.js';
import { addMinutes } from './time.js';

const PLAN_TOLERANCE_MINUTES = 15;

/** Without `clockOutAt`, the time counts until the planned end of `occurrence`. */
export const getStaffTimeSpan = ({ clockInAt, clockOutAt }, occurrence) => ({
  effectiveStart: clockInAt,
  effectiveEnd: clockOutAt ?? max([clockInAt, occurrence?.end]),
  running: !clockOutAt,
});

export const isWithinPlan = ({ effectiveStart, effectiveEnd }, occurrence) =>
  effectiveStart >= addMinutes(occurrence.start, -PLAN_TOLERANCE_MINUTES) &&
  effectiveEnd <= addMinutes(occurrence.end, PLAN_TOLERANCE_MINUTES);

/** Tells whether both ends were located at one of the group's places. */
export const isClockedOnSite = ({ clockInDistanceM, clockOutDistanceM }) =>
  [clockInDistanceM, clockOutDistanceM].every(
    distanceM => distanceM !== null && distanceM <= MAX_DISTANCE_M,
  );

/** Returns the shifts and the staff time of the worker whom `occurrence` plans. */
export const listWorkedSpans = ({ staffId, shifts, staffTime }) => [
  ...shifts.filter(shift => shift.staffId === staffId),
  ...(staffTime ? [staffTime] : []),
];

/** Tells whether a shared group has begun while its worker has no paid time in it. */
export const isStaffTimeMissing = occurrence =>
  occurrence.coworkers.length > 0 &&
  occurrence.shifts.length > 0 &&
  listWorkedSpans(occurrence).length === 0;
