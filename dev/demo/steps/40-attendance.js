import { addDays, addMinutes } from '../../../rules/time.js';

async function listPastGroups(user, today) {
  const { items } = await user.ok.get('/schedule', {
    from: addDays(today, -7),
    to: addDays(today, -1),
  });
  return items.filter(occurrence => occurrence.groupId);
}

async function attendGroup({ users, sites, clock }, occurrence, client, delay) {
  const { lat, lng } = sites.dayProgram.address;
  const clockOutAt = addMinutes(occurrence.end, 2);
  clock.setTime(clockOutAt);
  const shift = await users.dsp.ok.post('/shifts', {
    assignmentId: occurrence.assignmentId,
    occurrenceStart: occurrence.occurrenceStart,
    clientId: client.id,
    clockInAt: addMinutes(occurrence.start, delay),
    clockInLat: lat,
    clockInLng: lng,
    clockInAccuracyM: 11,
  });
  await users.dsp.ok.post(`/shifts/${shift.id}/clock-out`, {
    clockOutAt,
    clockOutLat: lat,
    clockOutLng: lng,
  });
  const [firstName] = client.displayName.split(' ');
  const log = await users.dsp.ok.post('/service-logs', {
    shiftId: shift.id,
    narrative: `${firstName} measured the ingredients at cooking club, took turns at the counter and helped to clear the table.`,
    submittedAt: clockOutAt,
  });
  await users.manager.ok.post(`/service-logs/${log.id}/approve`);
}

/** The second staff member clocks nobody in, and records their own time. */
async function recordGroupAssistants({ users, sites, today }) {
  const fix = { ...sites.dayProgram.address, accuracyM: 10 };
  for (const group of await listPastGroups(users.spanishDsp, today)) {
    await users.spanishDsp.ok.post('/attendance/staff-times', {
      assignmentId: group.assignmentId,
      occurrenceStart: group.occurrenceStart,
      clockInAt: group.start,
      clockOutAt: addMinutes(group.end, 2),
      clockInFix: fix,
      clockOutFix: fix,
    });
  }
}

/** Works the past days of the group. On the second, one is absent and one is late. */
export default async function seedAttendance(demo) {
  const { users, clients, today } = demo;
  await recordGroupAssistants(demo);
  const groups = await listPastGroups(users.dsp, today);
  for (const [index, occurrence] of groups.entries()) {
    const { assignmentId, occurrenceStart } = occurrence;
    for (const client of occurrence.clients) {
      if (index === 1 && client.id === clients.marcus.id) {
        await users.dsp.ok.post('/attendance/absences', {
          assignmentId,
          occurrenceStart,
          clientId: client.id,
          absent: true,
        });
      } else {
        const isLate = index === 1 && client.id === clients.grace.id;
        await attendGroup(demo, occurrence, client, isLate ? 25 : 1);
      }
    }
  }
}
