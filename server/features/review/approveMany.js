import { HttpError } from '../../http/errors.js';
import { recordAudit } from '../audit/recordAudit.js';
import { approveRecord } from './transitions.js';

async function approveOne(context, recordType, id) {
  const record = await context.store[recordType.table].getForUpdate(id);
  const details = {};
  context.annotateAudit = notes => Object.assign(details, notes);
  recordType.checkBulkApproval?.(record);
  await approveRecord(context, recordType, record);
  await recordAudit(context, {
    action: `${recordType.name}.approve`,
    recordId: id,
    clientId: record.clientId,
    details,
  });
}

/**
 * Approves each of `body.ids` in its own transaction, so that a refusal skips
 * only that record. `recordType.checkBulkApproval(record)` may throw one.
 */
export async function approveMany({ transact, translate, body }, recordType) {
  const approvedIds = [];
  const skipped = [];
  for (const id of new Set(body.ids)) {
    try {
      await transact(context => approveOne(context, recordType, id));
      approvedIds.push(id);
    } catch (error) {
      if (!(error instanceof HttpError) || error.status >= 500) {
        throw error;
      }
      const { code, params } = error;
      skipped.push({ id, code, message: translate(`errors.${code}`, params) });
    }
  }
  return { approvedIds, skipped };
}
