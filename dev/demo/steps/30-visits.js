import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import {
  addDays,
  addMinutes,
  countDays,
  countMinutes,
} from '../../../rules/time.js';
import { visitStories } from '../visitStories.js';

const HISTORY_DAYS = 14;
// Logs this recent still wait for approval.
const PENDING_DAYS = 2;
const FLAGGED_VISIT_INTERVAL = 13;
const PING_INTERVAL_MINUTES = 5;

async function listPastVisits({ users, clients, today }) {
  const query = { from: addDays(today, -HISTORY_DAYS), to: addDays(today, -1) };
  const visits = [];
  for (const worker of [users.dsp, users.spanishDsp, users.eveningDsp]) {
    const { items } = await worker.ok.get('/schedule', query);
    for (const occurrence of items) {
      const [clientId, ...otherIds] = occurrence.clientIds;
      const client = Object.values(clients).find(({ id }) => id === clientId);
      if (occurrence.serviceCode && client && otherIds.length === 0) {
        const daysAgo = countDays(occurrence.endDate, today);
        visits.push({ worker, occurrence, client, daysAgo });
      }
    }
  }
  return sortBy(visits, 'occurrence.start');
}

const buildPings = ({ clockInAt, clockOutAt }, { lat, lng }) =>
  range(
    PING_INTERVAL_MINUTES,
    countMinutes(clockInAt, clockOutAt),
    PING_INTERVAL_MINUTES,
  ).map(minutes => ({
    at: addMinutes(clockInAt, minutes),
    lat: lat + (minutes % 7) / 50000,
    lng: lng + (minutes % 11) / 50000,
    accuracyM: 6 + (minutes % 13),
  }));

/** Returns the location fields of a visit's clock-in and of its clock-out. */
function buildLocations({ clients }, { client, daysAgo }, index) {
  if (client === clients.jose && daysAgo === 1) {
    return [{ manual: true, reason: 'Mi teléfono no encontró señal de GPS.' }];
  }
  const isFar = index % FLAGGED_VISIT_INTERVAL === 1;
  const [{ lat, lng }] = client.addresses;
  return [
    {
      clockInLat: lat + (isFar ? 0.016 : 0.0001 * (index % 4)),
      clockInLng: lng + 0.0001,
      clockInAccuracyM: 8 + (index % 12),
      reason: isFar
        ? `Met ${client.firstName} at the clinic, as planned.`
        : null,
    },
    { clockOutLat: lat, clockOutLng: lng + 0.0002, clockOutAccuracyM: 12 },
  ];
}

async function workVisit(demo, visit, index) {
  const { worker, occurrence, client, daysAgo } = visit;
  const story = visitStories[index % visitStories.length](client.firstName);
  const [startLocation, endLocation] = buildLocations(demo, visit, index);
  const clockInAt = addMinutes(occurrence.start, (index % 7) - 3);
  const clockOutAt = addMinutes(occurrence.end, (index % 9) - 4);

  demo.clock.setTime(clockOutAt);
  const { id } = await worker.ok.post('/shifts', {
    assignmentId: occurrence.assignmentId,
    occurrenceStart: occurrence.occurrenceStart,
    clientId: client.id,
    clockInAt,
    ...startLocation,
  });
  for (const [position, [type, note]] of story.activities.entries()) {
    const at = addMinutes(clockInAt, 15 + position * 30);
    await worker.ok.post(`/shifts/${id}/activities`, { type, note, at });
  }
  const shift = await worker.ok.post(`/shifts/${id}/clock-out`, {
    clockOutAt,
    ...endLocation,
  });
  if (daysAgo <= PENDING_DAYS && !shift.manual) {
    const pings = buildPings(shift, client.addresses[0]);
    await worker.ok.post(`/shifts/${id}/pings`, { pings });
  }
  return worker.ok.post('/service-logs', {
    shiftId: shift.id,
    narrative: story.narrative,
  });
}

/** Adds `demo.visits`: `{ worker, client, daysAgo, log }` in time order. */
export default async function seedVisits(demo) {
  const { users, clock } = demo;
  const visits = await listPastVisits(demo);
  demo.visits = [];
  for (const [index, visit] of visits.entries()) {
    let log = await workVisit(demo, visit, index);
    if (visit !== visits.at(-1)) {
      log = await visit.worker.ok.post(`/service-logs/${log.id}/submit`);
    }
    if (visit.daysAgo > PENDING_DAYS) {
      clock.setTime(addMinutes(visit.occurrence.end, 95));
      log = await users.manager.ok.post(`/service-logs/${log.id}/approve`);
    }
    demo.visits.push({ ...visit, log });
  }
}
