import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { recordAudits } from '../audit/recordAudit.js';
import { saveLinks } from '../caseloads/links.js';

// Other requests run between one batch's encryption and the next.
const BATCH_SIZE = 250;

export async function savePlan(context, rosterType, plan) {
  const { kind, toRow, derivedFields, auditActions } = rosterType;
  const repository = context.store[kind];
  const toRows = entries => entries.map(({ record }) => toRow(record));
  const rowCount = plan.creates.length + plan.updates.length;
  let doneCount = 0;

  async function finishBatch(action, entries) {
    await recordAudits(
      context,
      entries.map(({ record, changedFields }) => ({
        action,
        recordId: record.id,
        clientId: kind === 'clients' ? record.id : null,
        fields: changedFields,
        details: { imported: true },
      })),
    );
    doneCount += entries.length;
    context.reportProgress({ step: 'saving', doneCount, rowCount });
  }

  for (const entries of chunk(plan.creates, BATCH_SIZE)) {
    await repository.insertMany(toRows(entries));
    await finishBatch(auditActions.create, entries);
  }
  // Only the changed fields are written, so a colleague's edit of others stands.
  const updateGroups = groupBy(plan.updates, entry =>
    entry.changedFields.join(),
  );
  for (const entries of Object.values(updateGroups).flatMap(group =>
    chunk(group, BATCH_SIZE),
  )) {
    await repository.updateMany(toRows(entries), [
      ...entries[0].changedFields,
      ...derivedFields,
    ]);
    await finishBatch(auditActions.update, entries);
  }
  await saveLinks(context, plan.caseloads);
  await rosterType.afterSave?.(context, plan);
}
