function applyItem(record, item) {
  const isRefused = record?.syncState === 'refused' || item.refusal;
  const pendingState = isRefused ? 'refused' : 'pending';
  return {
    ...record,
    ...item.preview,
    id: item.recordId,
    syncState: item.deliveryNumber ? record?.syncState : pendingState,
  };
}

/**
 * Lays the outbox's writes of `recordType` over `records`, which were read when
 * the outbox had delivered `deliveryMark` items. Created records come first. A
 * record with unsent writes gets the `syncState` `pending` or `refused`.
 */
export function overlayRecords(records, { outbox, recordType, deliveryMark }) {
  const items = [
    ...outbox.delivered.filter(item => item.deliveryNumber > deliveryMark),
    ...outbox.pending,
  ].filter(item => item.recordType === recordType);
  if (items.length === 0) {
    return records;
  }
  const readRecords = new Map(records.map(record => [record.id, record]));
  const createdRecords = new Map();
  for (const item of items) {
    const target = readRecords.has(item.recordId)
      ? readRecords
      : createdRecords;
    if (item.isCreate || target.has(item.recordId)) {
      target.set(item.recordId, applyItem(target.get(item.recordId), item));
    }
  }
  return [
    ...[...createdRecords.values()].reverse(),
    ...readRecords.values(),
  ].filter(record => !record.isDeleted);
}
