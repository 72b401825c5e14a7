/** Serializes whatever decides which visits are billed, and in which cycle. */
export const acquireBillingLock = ({ orgStore }) =>
  orgStore.acquireLock('billing');

/** Returns `isLocked(date)`, which is true within a locked or exported cycle. */
export async function loadLockedDates({ orgStore }) {
  const cycles = await orgStore.billingCycles.findAll({
    where: { status: { ne: 'open' } },
    fields: ['periodStart', 'periodEnd'],
  });
  return date =>
    cycles.some(cycle => cycle.periodStart <= date && date <= cycle.periodEnd);
}

export const isDateLocked = async (context, date) =>
  (await loadLockedDates(context))(date);
