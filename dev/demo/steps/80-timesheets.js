import { addDays } from '../../../rules/time.js';

// Days ago, minutes, kind and note.
const managerEntries = [
  [7, 240, 'training', 'First aid and CPR renewal'],
  [1, 35, 'travel', 'Office to the day program'],
  [0, 90, 'other', 'Team meeting'],
];

async function submitWeek(worker, date) {
  const { id } = await worker.ok.get('/timesheets/week', { date });
  return worker.ok.post(`/timesheets/${id}/submit`);
}

/** The week before last is approved. Of last week's, two wait and one was returned. */
export default async function seedTimesheets({ users, today }) {
  const { admin, manager, dsp, spanishDsp, eveningDsp } = users;
  for (const worker of [dsp, spanishDsp, eveningDsp]) {
    await admin.ok.patch(`/staff/${worker.id}`, { approverId: manager.id });
    const olderSheet = await submitWeek(worker, addDays(today, -14));
    await admin.ok.post(`/timesheets/${olderSheet.id}/approve`);
    const lastSheet = await submitWeek(worker, addDays(today, -7));
    if (worker === eveningDsp) {
      await admin.ok.post(`/timesheets/${lastSheet.id}/reject`, {
        reason: 'Did you stay late with Linh? Ask for a correction if so.',
      });
    }
  }
  for (const [daysAgo, minutes, serviceCode, note] of managerEntries) {
    const entry = {
      date: addDays(today, -daysAgo),
      minutes,
      serviceCode,
      note,
    };
    await manager.ok.post('/timesheet-entries', entry);
  }
}
