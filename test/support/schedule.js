import { toInstant } from '../../rules/time.js';
import { addMember } from './accounts.js';
import { TIME_ZONE } from './agency.js';
import { scheduleVisit } from './visits.js';

/** Returns the instant of a wall-clock time in the test agency's zone. */
export const toAgencyInstant = (date, time) => toInstant(date, time, TIME_ZONE);

export const buildTimes = (date, start = '09:00', end = '11:00') => ({
  start: toAgencyInstant(date, start),
  end: toAgencyInstant(date, end),
});

/** Schedules a visit on `date`, by default from 09:00 to 11:00. */
export const scheduleOn = (agency, date, values) =>
  scheduleVisit(agency, { ...buildTimes(date), ...values });

export const listOccurrences = async (user, from, to = from, filters = {}) =>
  (await user.ok.get('/schedule', { from, to, ...filters })).items;

/** Adds a second DSP who has `clients` on their caseload. */
export async function addColleague({ server, admin }, clients) {
  const colleague = await addMember(server, admin, {
    displayName: 'Luis Hernández',
    role: 'dsp',
  });
  for (const client of clients) {
    await admin.ok.post('/caseloads', {
      staffId: colleague.id,
      clientId: client.id,
      startDate: '2020-01-01',
    });
  }
  return colleague;
}
