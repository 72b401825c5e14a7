import moment from 'moment';
import { addDays } from '../../../../rules/time.js';

/** "Today" and "last night" give a date that a prompt doesn't spell out. */
export const describeDateToCheck = (date, today) =>
  [today, addDays(today, -1)].includes(date)
    ? ''
    : moment.utc(date).format('M/D/YYYY');
