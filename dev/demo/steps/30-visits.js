import sortBy from 'lodash/sortBy.js';
import { addDays, addMinutes, toLocalDate } from '../../../rules/time.js';
import { visitStories } from '../visitStories.js';

const HISTORY_DAYS = 14;
// Logs this recent still wait for approval.
const PENDING_DAYS = 2;
const FLAGGED_VISIT_INTERVAL = 13;

async function listPastVisits({ users, clients, today }) {
  const query = { from: addDays(today, -HISTORY_DAYS), to: addDays(today, -1) };
  const visits = [];
  for (const worker of [users.dsp, users.spanishDsp, users.eveningDsp]) {
    const { items } = await worker.ok.get('/schedule', query);
    for (const occurrence of items) {
      const [clientId, ...otherIds] = occurrence.clientIds;
      const client = Object.values(clients).find(({ id }) => id === clientId);
      if (occurrence.serviceCode && client && otherIds.length === 0) {
        visits.push({ worker, occurrence, client });
      }
    }
  }
  return sortBy(visits, 'occurrence.start');
}

async function workVisit({ clock }, { worker, occurrence, client }, index) {
  const story = visitStories[index % visitStories.length](client.firstName);
  const isFar = index % FLAGGED_VISIT_INTERVAL === 1;
  const [{ lat, lng }] = client.addresses;
  const clockInAt = addMinutes(occurrence.start, (index % 7) - 3);
  const clockOutAt = addMinutes(occurrence.end, (index % 9) - 4);

  clock.setTime(clockInAt);
  const shift = await worker.ok.post('/shifts', {
    assignmentId: occurrence.assignmentId,
    occurrenceStart: occurrence.occurrenceStart,
    clientId: client.id,
    clockInAt,
    clockInLat: lat + (isFar ? 0.016 : 0.0001 * (index % 4)),
    clockInLng: lng + 0.0001,
    clockInAccuracyM: 8 + (index % 12),
    reason: isFar ? `Met ${client.firstName} at the clinic, as planned.` : null,
  });
  clock.setTime(clockOutAt);
  for (const [position, [type, note]] of story.activities.entries()) {
    const at = addMinutes(clockInAt, 15 + position * 30);
    await worker.ok.post(`/shifts/${shift.id}/activities`, { type, note, at });
  }
  await worker.ok.post(`/shifts/${shift.id}/clock-out`, {
    clockOutAt,
    clockOutLat: lat,
    clockOutLng: lng + 0.0002,
    clockOutAccuracyM: 12,
  });
  return worker.ok.post('/service-logs', {
    shiftId: shift.id,
    narrative: story.narrative,
  });
}

/** Adds `demo.visits`: `{ worker, client, log }` in time order. The last log is a draft. */
export default async function seedVisits(demo) {
  const { users, clock, today, timeZone } = demo;
  const visits = await listPastVisits(demo);
  demo.visits = [];
  for (const [index, visit] of visits.entries()) {
    let log = await workVisit(demo, visit, index);
    if (visit !== visits.at(-1)) {
      log = await visit.worker.ok.post(`/service-logs/${log.id}/submit`);
    }
    const endDate = toLocalDate(visit.occurrence.end, timeZone);
    if (endDate < addDays(today, -PENDING_DAYS)) {
      clock.setTime(addMinutes(visit.occurrence.end, 95));
      log = await users.manager.ok.post(`/service-logs/${log.id}/approve`);
    }
    demo.visits.push({ ...visit, log });
  }
}
