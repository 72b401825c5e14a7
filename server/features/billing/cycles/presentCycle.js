import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import { addToTotals, createTotals } from '../../../../rules/billing/totals.js';
import { summarizeOpenCycle } from './assessCycle.js';
import { countDuplicateLines } from './duplicateLines.js';

async function summarizeLockedCycle(context, cycle) {
  const rows = await context.orgStore.billingLines.aggregate({
    where: { cycleId: cycle.id },
    groupBy: ['payerId', 'clientId', 'serviceId'],
    sum: ['units', 'amountCents'],
  });
  return {
    ...addToTotals(createTotals(), rows),
    duplicateLineCount: await countDuplicateLines(context, cycle),
  };
}

/** The row of the lines that have no payer has a null `id` and `name`. */
async function addNamesToTotals(repository, nameField, totalsById) {
  const records = await repository.findAll({
    where: { id: { in: [...totalsById.keys()].filter(Boolean) } },
    fields: [nameField],
  });
  const recordsById = keyBy(records, 'id');
  const rows = [...totalsById.values()].map(row => ({
    ...row,
    name: recordsById[row.id]?.[nameField] ?? null,
  }));
  return orderBy(rows, ['amountCents', 'units', 'name'], ['desc', 'desc']);
}

async function isProfileNeeded({ orgStore }) {
  const payerCount = await orgStore.payers.count({ electronicClaims: true });
  return payerCount > 0 && (await orgStore.billingProfiles.count({})) === 0;
}

export async function presentCycle(context, cycle) {
  const { payers, clients, services, billingFiles } = context.orgStore;
  const summary =
    cycle.status === 'open'
      ? await summarizeOpenCycle(context, cycle)
      : await summarizeLockedCycle(context, cycle);
  return {
    ...cycle,
    ...summary,
    byPayer: await addNamesToTotals(payers, 'name', summary.byPayer),
    byClient: await addNamesToTotals(clients, 'displayName', summary.byClient),
    byService: await addNamesToTotals(services, 'name', summary.byService),
    needsProfile: await isProfileNeeded(context),
    adjustmentCount: await context.orgStore.billingAdjustments.count({
      cycleId: cycle.id,
    }),
    files: await billingFiles.findAll({
      where: { cycleId: cycle.id },
      sort: 'createdAt',
    }),
  };
}
