/** Adds a missed visit, one-off plans, a cancellation and a handover. */
export default async function seedScheduleChanges(demo) {
  const { users, clients, sites, assignments, planTimes } = demo;
  const { admin } = users;
  const plans = [
    {
      staffId: users.eveningDsp.id,
      clientIds: [clients.tyler.id],
      serviceCode: 'T2019',
      picture: 'work',
      ...planTimes(-2, '10:00', '13:00'),
      recurrence: 'FREQ=WEEKLY',
    },
    {
      staffId: users.eveningDsp.id,
      clientIds: [clients.marcus.id],
      serviceCode: 'S5150',
      picture: 'rest',
      start: planTimes(1, '22:00', '23:00').start,
      end: planTimes(2, '05:00', '06:00').end,
      note: 'Denise is away overnight.',
    },
    {
      staffId: users.dsp.id,
      clientIds: [],
      title: 'First aid refresher',
      picture: 'learning',
      siteId: sites.dayProgram.id,
      ...planTimes(1, '11:45', '12:45'),
    },
  ];
  for (const plan of plans) {
    await admin.ok.post('/assignments', plan);
  }

  const cancelledStart = planTimes(2, '13:00', '16:00').start;
  await admin.ok.delete(
    `/assignments/${assignments.marcus.id}?occurrenceStart=${cancelledStart}`,
  );
  await admin.ok.patch(`/assignments/${assignments.ana.id}`, {
    occurrenceStart: planTimes(3, '09:00', '11:30').start,
    staffId: users.eveningDsp.id,
    addSupportCaseload: true,
  });
}
