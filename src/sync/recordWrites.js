// Builds the outbox writes for a draft of `recordType` (`{ name, path }`). The
// queue names each one by the translation `outbox.<name>`.

const describeWrite = ({ name }, record) => ({
  recordType: name,
  recordId: record.id,
  dependsOn: record.shiftId ? [record.shiftId] : [],
  label: { key: name, clientName: record.clientName },
});

/** `data` is the request's body. `record` is how the draft looks until it is sent. */
export const buildCreateWrite = (recordType, record, data) => ({
  ...describeWrite(recordType, record),
  isCreate: true,
  request: {
    method: 'POST',
    url: recordType.path,
    data: { id: record.id, ...data },
  },
  preview: { status: 'draft', history: [], ...data, ...record },
});

/** `base` holds the values that `changes` started from. */
export const buildUpdateWrite = (recordType, record, { changes, base }) => ({
  ...describeWrite(recordType, record),
  request: {
    method: 'PATCH',
    url: `${recordType.path}/${record.id}`,
    data: { ...changes, base },
  },
  preview: changes,
  createFields: changes,
});

export const buildSubmitWrite = (recordType, record, now) => ({
  ...describeWrite(recordType, record),
  request: {
    method: 'POST',
    url: `${recordType.path}/${record.id}/submit`,
    data: { submittedAt: now },
  },
  preview: { status: 'submitted', submittedAt: now, returnReason: null },
  createFields: { submittedAt: now },
});

export const buildDeleteWrite = (recordType, record) => ({
  ...describeWrite(recordType, record),
  request: { method: 'DELETE', url: `${recordType.path}/${record.id}` },
  preview: { isDeleted: true },
});
