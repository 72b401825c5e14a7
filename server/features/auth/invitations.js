import { MINUTES_PER_DAY } from '../../../rules/time.js';
import { FieldError } from '../../http/errors.js';
import {
  createLinkToken,
  getLinkSubjectId,
  readLinkOrgId,
  revokeLinkTokens,
} from './linkTokens.js';
import { findMemberships } from './memberships.js';
import { hashPassword } from './passwords.js';
import { startSession } from './sessions.js';
import { authenticateAccount } from './signIn.js';

const PURPOSE = 'invitation';
const LIFETIME_DAYS = 7;

export async function createInvitationUrl(context, staffId) {
  const token = await createLinkToken(context, {
    purpose: PURPOSE,
    subjectId: staffId,
    lifetimeMinutes: LIFETIME_DAYS * MINUTES_PER_DAY,
  });
  return `${context.parts.settings.publicUrl}/app/invite/${token}`;
}

export async function composeInvitationMail(context, { staffId }) {
  const { store, runtime, organization } = context;
  const member = await store.staff.get(staffId);
  if (member.accountId || !member.active) {
    return null;
  }
  const translate = runtime.getTranslator(member.language);
  const values = {
    name: member.displayName,
    organization: organization.name,
    days: LIFETIME_DAYS,
    url: await createInvitationUrl(context, staffId),
  };
  return {
    to: { name: member.displayName, address: member.email },
    subject: translate('mail.invitation.subject', values),
    text: translate('mail.invitation.text', values),
  };
}

async function loadInvitation(context, token) {
  const { store } = context;
  const staffId = await getLinkSubjectId(context, PURPOSE, token);
  const member = await store.staff.get(staffId);
  if (!member.active) {
    throw new FieldError('token', 'link_invalid');
  }
  const { email, orgId } = member;
  return {
    member,
    organization: await store.organizations.get(orgId),
    account: await store.accounts.find({ email }, { forUpdate: true }),
  };
}

const readInvitation = (runtime, token) =>
  runtime.transact(readLinkOrgId(token), context =>
    loadInvitation(context, token),
  );

export async function describeInvitation({ runtime, params }) {
  const { member, organization, account } = await readInvitation(
    runtime,
    params.token,
  );
  return {
    displayName: member.displayName,
    email: member.email,
    language: member.language,
    organizationName: organization.name,
    hasAccount: account !== null,
  };
}

async function joinOrganization(context, token, newPasswordHash) {
  const { store } = context;
  const { member, account } = await loadInvitation(context, token);
  const joinedAccount = newPasswordHash
    ? await store.accounts.insert({
        email: member.email,
        passwordHash: newPasswordHash,
        orgIds: [member.orgId],
      })
    : await store.accounts.update(account.id, {
        orgIds: [...account.orgIds, member.orgId],
      });
  await store.staff.update(member.id, { accountId: joinedAccount.id });
  await revokeLinkTokens(context, PURPOSE, member.id);
  const memberships = await findMemberships(context, joinedAccount);
  return startSession(context, memberships.at(-1), memberships);
}

/**
 * A new account takes `password` as its own. An existing one must present its
 * current password, so that no organization can replace it by inviting.
 */
export async function acceptInvitation({ runtime, body: { token, password } }) {
  const { member, account } = await readInvitation(runtime, token);
  if (account) {
    await authenticateAccount(runtime, { email: member.email, password });
  }
  const newPasswordHash = account
    ? null
    : await hashPassword(password, runtime.parts.settings);
  return runtime.transact(member.orgId, context =>
    joinOrganization(context, token, newPasswordHash),
  );
}
