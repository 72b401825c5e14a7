import { FieldError } from '../../http/errors.js';
import { recordAudit } from '../audit/recordAudit.js';
import { queueMail } from '../mail/sendMail.js';
import { composeAccountMail } from './accountMail.js';
import {
  createLinkToken,
  getLinkSubjectId,
  readLinkOrgId,
} from './linkTokens.js';
import { findMemberships } from './memberships.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { RESET_PURPOSE, revokeAccountAccess } from './revokeAccountAccess.js';
import { clearAttempts, countAttempt, throttleAttempt } from './throttle.js';

const RESET_LIFETIME_MINUTES = 60;
const MAX_RESET_MAILS_PER_WINDOW = 5;

async function replacePassword(context, accountId, passwordHash) {
  const { accounts } = context.orgStore;
  const account = await accounts.update(accountId, { passwordHash });
  await revokeAccountAccess(context, accountId);
  return account;
}

/** The reply is the same whether or not `email` has an account. */
export async function requestPasswordReset({ runtime, body: { email } }) {
  await runtime.transact(null, async context => {
    const mailKey = `${RESET_PURPOSE}:${email}`;
    const account =
      (await countAttempt(context, mailKey, MAX_RESET_MAILS_PER_WINDOW)) &&
      (await context.store.accounts.find({ email }));
    const [membership] = account ? await findMemberships(context, account) : [];
    if (membership) {
      const { id: staffId, orgId } = membership.member;
      await context.store.enterOrganization(orgId);
      await queueMail(context, 'passwordReset', { staffId });
    }
  });
  return {};
}

export async function composePasswordResetMail(context, { staffId }) {
  const token = await createLinkToken(context, {
    purpose: RESET_PURPOSE,
    subjectId: staffId,
    lifetimeMinutes: RESET_LIFETIME_MINUTES,
  });
  return composeAccountMail(context, 'passwordReset', staffId, {
    minutes: RESET_LIFETIME_MINUTES,
    url: `${context.parts.settings.publicUrl}/app/reset-password/${token}`,
  });
}

export async function resetPassword({ runtime, body: { token, password } }) {
  const orgId = readLinkOrgId(token);
  const getStaffId = context => getLinkSubjectId(context, RESET_PURPOSE, token);
  // Hashing is slow, so it runs for a live link only, outside a transaction.
  await runtime.transact(orgId, getStaffId);
  const passwordHash = await hashPassword(password, runtime.parts.settings);
  await runtime.transact(orgId, async context => {
    const staffId = await getStaffId(context);
    const { accountId } = await context.store.staff.get(staffId);
    const { email } = await replacePassword(context, accountId, passwordHash);
    await clearAttempts(context, email);
    await recordAudit(context, { action: 'auth.resetPassword', staffId });
  });
  return {};
}

/** Throws a 400 on `field` unless `body[field]` is the caller's password. */
async function requireOwnPassword({ runtime, transact, body }, field) {
  const account = await transact(({ orgStore, actor }) =>
    orgStore.accounts.get(actor.accountId),
  );
  await throttleAttempt(runtime, account.email, async () => {
    if (!(await verifyPassword(account, body[field]))) {
      throw new FieldError(field, 'wrong_password');
    }
  });
}

export async function confirmPassword(request) {
  await requireOwnPassword(request, 'password');
  return {};
}

export async function changePassword(request) {
  await requireOwnPassword(request, 'currentPassword');
  const passwordHash = await hashPassword(
    request.body.password,
    request.runtime.parts.settings,
  );
  return request.transactAndFinish(async context => {
    await replacePassword(context, context.actor.accountId, passwordHash);
    return {};
  });
}
