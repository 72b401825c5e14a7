import { addDays, toInstant } from '../../../rules/time.js';

const DAILY = 'FREQ=DAILY';
const VISIT_HISTORY_DAYS = 14;
const GROUP_HISTORY_DAYS = 3;

// User, client, service code, start and end.
const dailyVisits = [
  ['dsp', 'ana', 'T1019', '09:00', '11:30'],
  ['dsp', 'marcus', 'H2015', '13:00', '16:00'],
  ['spanishDsp', 'jose', 'T2017', '08:00', '12:00'],
  ['eveningDsp', 'linh', 'T1019', '17:00', '20:00'],
];

// User and clients.
const groupStaff = [
  ['dsp', ['ana', 'marcus', 'grace']],
  ['spanishDsp', ['ana', 'grace']],
];

// Title, picture, start and end.
const dailyActivities = [
  ['Breakfast', 'meal', '08:00', '08:45'],
  ['Video call with Carmen', 'family', '19:00', '19:45'],
];

/** Adds `demo.planTimes`, and `demo.assignments`: each client's daily visit. */
export default async function seedSchedule(demo) {
  const { users, clients, sites, today, timeZone } = demo;
  const schedule = plan => users.admin.ok.post('/assignments', plan);
  demo.planTimes = (dayOffset, start, end) => ({
    start: toInstant(addDays(today, dayOffset), start, timeZone),
    end: toInstant(addDays(today, dayOffset), end, timeZone),
  });

  demo.assignments = {};
  for (const [userKey, clientKey, serviceCode, ...times] of dailyVisits) {
    demo.assignments[clientKey] = await schedule({
      staffId: users[userKey].id,
      clientIds: [clients[clientKey].id],
      serviceCode,
      ...demo.planTimes(-VISIT_HISTORY_DAYS, ...times),
      recurrence: DAILY,
    });
  }
  for (const [userKey, clientKeys] of groupStaff) {
    await schedule({
      staffId: users[userKey].id,
      clientIds: clientKeys.map(key => clients[key].id),
      serviceCode: 'T2021',
      siteId: sites.dayProgram.id,
      ...demo.planTimes(-GROUP_HISTORY_DAYS, '16:30', '18:00'),
      recurrence: DAILY,
      note: 'Cooking club. Aprons are in the hall closet.',
    });
  }
  for (const [title, picture, ...times] of dailyActivities) {
    await schedule({
      clientIds: [clients.ana.id],
      title,
      picture,
      ...demo.planTimes(-VISIT_HISTORY_DAYS, ...times),
      recurrence: DAILY,
    });
  }
}
