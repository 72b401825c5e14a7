// A repeated write runs its handler again and fails, at the latest on the
// receipt's unique key or the record's primary key. Only then is the first
// result looked up, so that first attempts need no extra query.
import { idSchema } from '../../rules/schemas/common.js';
import { defineTable, optional, required } from '../store/defineTable.js';
import { getEmptyScope } from '../store/scopes.js';

export const receiptsTable = defineTable({
  name: 'receipts',
  columns: {
    staffId: required('uuid'),
    key: required('text'),
    recordId: optional('uuid'),
  },
  uniqueKeys: [{ name: 'receipts_key', fields: ['staffId', 'key'] }],
  scope: getEmptyScope,
});

function identifyReceipt(route, { idempotencyKey, actor, params }) {
  if (!route.receipt || !idempotencyKey) {
    return null;
  }
  return {
    staffId: actor.id,
    key: [route.method, route.url, params.id, idempotencyKey].join(' '),
  };
}

export async function saveReceipt(route, context, recordId) {
  const identity = identifyReceipt(route, context);
  if (identity) {
    await context.orgStore.receipts.insertMany([{ ...identity, recordId }]);
  }
}

const findRecord = (route, { store }, id) =>
  route.table && id ? store[route.table].find({ id }) : null;

/** Returns the reply to a request that was already carried out, or null. */
export async function findRepeatedResult(route, context) {
  const identity = identifyReceipt(route, context);
  const receipt = identity && (await context.orgStore.receipts.find(identity));
  const createdId =
    route.status === 201 && idSchema.safeParse(context.request.body?.id).data;
  const record = await findRecord(
    route,
    context,
    receipt ? receipt.recordId : createdId,
  );
  if (record) {
    return route.present(context, record);
  }
  return receipt ? { id: receipt.recordId } : null;
}
