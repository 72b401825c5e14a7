import { addDays, addMinutes } from '../../../rules/time.js';

/** One exported cycle with an adjustment to make, and an open one with holds. */
export default async function seedBillingCycles(demo) {
  const { users, clients, medicaid, today } = demo;
  const { admin } = users;
  const openCycle = (fromDaysAgo, toDaysAgo) =>
    admin.ok.post('/billing-cycles', {
      periodStart: addDays(today, -fromDaysAgo),
      periodEnd: addDays(today, -toDaysAgo),
    });
  const findVisit = async (cycle, query) =>
    (await admin.ok.get(`/billing-cycles/${cycle.id}/visits`, query)).items[0];

  const pastCycle = await openCycle(14, 8);
  await admin.ok.post(`/billing-cycles/${pastCycle.id}/lock`);
  await admin.ok.post(`/billing-cycles/${pastCycle.id}/export`);
  // Required only now, since the past cycle's transfers may still be queued.
  await admin.ok.patch(`/payers/${medicaid.id}`, { requiresEvv: true });

  const billedVisit = await findVisit(pastCycle, { q: clients.ana.lastName });
  await admin.ok.post(`/shifts/${billedVisit.id}/corrections`, {
    clockOutAt: addMinutes(billedVisit.effectiveEnd, 30),
    reason: 'Maya clocked out, then stayed until Carmen came home.',
    confirm: true,
  });

  const currentCycle = await openCycle(7, 1);
  const heldVisit = await findVisit(currentCycle, {
    held: true,
    holdCode: 'no_authorization',
  });
  await admin.ok.post(`/shifts/${heldVisit.id}/hold-releases`, {
    code: 'no_authorization',
    reason: 'The county approved this trial day by phone.',
  });
}
