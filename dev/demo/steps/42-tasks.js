import { addDays, toInstant } from '../../../rules/time.js';

// Title, assignee, client, days until it is due, and status.
const tasks = [
  ['Pick up the seizure medication refill', 'dsp', 'ana', -1, 'open'],
  ['Renew the monthly bus pass', 'dsp', 'marcus', 1, 'open'],
  ['Send in your CPR certificate', 'dsp', null, 5, 'open'],
  ['Book the yearly dental cleaning', 'dsp', 'ana', -3, 'done'],
  ['Comprar pilas para el audífono', 'spanishDsp', 'jose', 2, 'open'],
  ['Check the fit of the gait belt', 'eveningDsp', 'linh', 3, 'open'],
  ['Prepare the yearly plan meeting', 'manager', 'marcus', 4, 'open'],
  ['Renew the liability insurance', 'admin', null, 9, 'open'],
];

export default async function seedTasks({ users, clients, today, timeZone }) {
  for (const [title, userKey, clientKey, dayOffset, status] of tasks) {
    await users.manager.ok.post('/tasks', {
      title,
      assigneeId: users[userKey].id,
      clientId: clients[clientKey]?.id,
      dueAt: toInstant(addDays(today, dayOffset), '17:00', timeZone),
      status,
    });
  }
}
