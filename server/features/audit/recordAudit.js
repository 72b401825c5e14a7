/**
 * Appends `{ action, recordId?, clientId?, fields?, details? }` to the audit
 * trail. An entry holds ids and field names, never a record's text.
 */
export const recordAudit = ({ orgStore, actor }, entry) =>
  orgStore.auditEntries.insertMany([{ staffId: actor?.id, ...entry }]);
