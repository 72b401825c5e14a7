// A period is `{ from, to }`: two dates, both included.
import moment from 'moment-timezone';
import { addDays } from './time.js';

export const getRecentPeriod = (today, dayCount) => ({
  from: addDays(today, 1 - dayCount),
  to: today,
});

/** Returns the calendar quarter of `date`, up to that date. */
export const getQuarterToDate = date => ({
  from: moment.utc(date).startOf('quarter').format('YYYY-MM-DD'),
  to: date,
});

export const getPreviousQuarter = date =>
  getQuarterToDate(addDays(getQuarterToDate(date).from, -1));
