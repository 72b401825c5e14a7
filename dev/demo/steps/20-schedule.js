import range from 'lodash/range.js';
import { addDays, toInstant } from '../../../rules/time.js';

// User, client, service code, start and end.
const dailyVisits = [
  ['dsp', 'ana', 'T1019', '09:00', '11:30'],
  ['dsp', 'marcus', 'H2015', '13:00', '16:00'],
  ['spanishDsp', 'jose', 'T2017', '08:00', '12:00'],
  ['eveningDsp', 'linh', 'T1019', '17:00', '20:00'],
];

export default async function seedSchedule({
  users,
  clients,
  today,
  timeZone,
}) {
  for (const dayOffset of range(-14, 8)) {
    const date = addDays(today, dayOffset);
    for (const [userKey, clientKey, serviceCode, start, end] of dailyVisits) {
      await users.admin.ok.post('/assignments', {
        staffId: users[userKey].id,
        clientIds: [clients[clientKey].id],
        serviceCode,
        start: toInstant(date, start, timeZone),
        end: toInstant(date, end, timeZone),
      });
    }
  }
}
