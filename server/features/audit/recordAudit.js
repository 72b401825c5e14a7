/**
 * Appends each `{ action, recordId?, clientId?, fields?, details? }` to the audit
 * trail. An entry holds ids and field names, never a record's text.
 */
export const recordAudits = ({ orgStore, actor }, entries) =>
  orgStore.auditEntries.insertMany(
    entries.map(entry => ({ staffId: actor?.id, ...entry })),
  );

export const recordAudit = (context, entry) => recordAudits(context, [entry]);
