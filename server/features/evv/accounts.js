import { createHash } from 'node:crypto';

/** Identifies where visits are sent. New codes or credentials don't change it. */
function getAccountKey(settings) {
  const { kind, baseUrl, providerId = '' } = settings ?? {};
  // A provider id can be a tax id.
  const digest = createHash('sha256').update(providerId).digest('base64url');
  return [kind, baseUrl, digest.slice(0, 12)].join(' ');
}

/** Tells whether `accountKey` names the aggregator of `settings`, at another address. */
export function isFormerAddress(accountKey, settings) {
  const [kind, baseUrl] = accountKey.split(' ');
  return kind === settings.kind && baseUrl !== settings.baseUrl;
}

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
