import { addMinutes, countMinutes } from './time.js';

const PING_INTERVAL_MINUTES = 5;
const START_ALERT_LEAD_MINUTES = 30;
const OVERRUN_ALERT_DELAY_MINUTES = 15;

/**
 * Returns the number of whole ping intervals from clock-in to the instant `at`.
 * Each interval gets one ping, except interval 0, which has the clock-in point.
 */
export const getPingIndex = (shift, at) =>
  Math.floor(countMinutes(shift.clockInAt, at) / PING_INTERVAL_MINUTES);

export const getStartAlertTime = occurrence =>
  addMinutes(occurrence.start, -START_ALERT_LEAD_MINUTES);

export const getOverrunAlertTime = occurrence =>
  addMinutes(occurrence.end, OVERRUN_ALERT_DELAY_MINUTES);
