import { revokeLinkTokens } from './linkTokens.js';
import { revokeChallenges } from './signInCodes.js';

export const RESET_PURPOSE = 'password-reset';

/**
 * Revokes the account's reset links, codes and sessions in every organization,
 * except the caller's own session.
 */
export async function revokeAccountAccess(context, accountId) {
  const { orgStore, actor } = context;
  const originalOrgId = orgStore.orgId;
  const account = await orgStore.accounts.get(accountId);
  for (const orgId of account.orgIds) {
    await orgStore.enterOrganization(orgId);
    const { id: staffId } = await orgStore.staff.find({ accountId });
    await revokeLinkTokens(context, RESET_PURPOSE, staffId);
    await revokeChallenges(context, staffId);
    await orgStore.sessions.removeWhere({
      staffId,
      ...(actor && { id: { ne: actor.sessionId } }),
    });
  }
  await orgStore.enterOrganization(originalOrgId);
}
