import { createHash } from 'node:crypto';

/** Identifies where visits are sent. New codes or credentials don't change it. */
const getAccountKey = settings =>
  createHash('sha256')
    .update([settings?.kind, settings?.baseUrl, settings?.providerId].join())
    .digest('base64url')
    .slice(0, 12);

/** Returns the organization's settings with their `credentials`, or null. */
export async function findAccount({ orgStore }) {
  const row = await orgStore.aggregatorAccounts.find({ id: orgStore.orgId });
  return row && { ...row.settings, credentials: row.credentials };
}

/** `client` is null if there is no aggregator to send to. */
export async function openConnection(context) {
  const account = await findAccount(context);
  return {
    account,
    accountKey: getAccountKey(account),
    client: context.parts.aggregator.connect(account),
  };
}

/**
 * Returns a number that is higher than every earlier one. It starts from the time
 * as `YYYYMMDDHHMMSS`, so that it also rises after a database is restored.
 */
export async function takeSequenceId({ orgStore, now }) {
  const accounts = orgStore.aggregatorAccounts;
  const row = await accounts.getForUpdate(orgStore.orgId);
  const timeDigits = Number(now.slice(0, 19).replace(/\D/g, ''));
  const lastSequenceId = Math.max(row.lastSequenceId + 1, timeDigits);
  await accounts.updateWhere({ id: row.id }, { lastSequenceId });
  return lastSequenceId;
}
