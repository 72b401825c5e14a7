// A challenge is a link token that the device holds after a correct password.
// Its code is a second row, whose subject is the challenge.
import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../../../rules/schemas/auth.js';
import { FieldError, HttpError } from '../../http/errors.js';
import { queueMail } from '../mail/sendMail.js';
import { composeAccountMail } from './accountMail.js';
import {
  createLinkToken,
  findLinkToken,
  hashText,
  readLinkOrgId,
  revokeLinkTokens,
} from './linkTokens.js';
import { findMemberships } from './memberships.js';
import { startSession } from './sessions.js';
import { countAttempt, throttleAttempt } from './throttle.js';

const CHALLENGE_PURPOSE = 'sign-in-challenge';
const CODE_PURPOSE = 'sign-in-code';
const LIFETIME_MINUTES = 10;
const MAX_MAILS_PER_WINDOW = 10;

const toCodeToken = (challenge, code) => `${challenge.id}:${code}`;

export async function revokeChallenges(context, staffId) {
  const { linkTokens } = context.orgStore;
  const challenges = await linkTokens.findAll({
    where: { purpose: CHALLENGE_PURPOSE, subjectId: staffId },
  });
  await linkTokens.removeWhere({
    purpose: CODE_PURPOSE,
    subjectId: { in: challenges.map(challenge => challenge.id) },
  });
  await revokeLinkTokens(context, CHALLENGE_PURPOSE, staffId);
}

/**
 * Mails a code, and returns the reply that asks for it. It leaves the
 * transaction in the membership's organization.
 */
export async function startChallenge(context, { member, organization }) {
  await context.orgStore.enterOrganization(organization.id);
  const mailKey = `${CODE_PURPOSE}:${member.id}`;
  if (!(await countAttempt(context, mailKey, MAX_MAILS_PER_WINDOW))) {
    throw new HttpError(429, 'too_many_requests');
  }
  await revokeChallenges(context, member.id);
  const token = await createLinkToken(context, {
    purpose: CHALLENGE_PURPOSE,
    subjectId: member.id,
    lifetimeMinutes: LIFETIME_MINUTES,
  });
  const challenge = await findLinkToken(context, CHALLENGE_PURPOSE, token);
  await queueMail(context, 'signInCode', {
    staffId: member.id,
    challengeId: challenge.id,
  });
  return { codeRequired: true, challengeToken: token, email: member.email };
}

export async function composeSignInCodeMail(context, { staffId, challengeId }) {
  const { store, now } = context;
  const challenge = await store.linkTokens.find({
    id: challengeId,
    expiresAt: { gt: now },
  });
  if (!challenge) {
    return null;
  }
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await revokeLinkTokens(context, CODE_PURPOSE, challengeId);
  await store.linkTokens.insert({
    purpose: CODE_PURPOSE,
    subjectId: challengeId,
    tokenHash: hashText(toCodeToken(challenge, code)),
    expiresAt: challenge.expiresAt,
  });
  return composeAccountMail(context, 'signInCode', staffId, {
    code,
    minutes: LIFETIME_MINUTES,
  });
}

async function loadChallenge(context, token) {
  const { store, now } = context;
  const challenge = await findLinkToken(context, CHALLENGE_PURPOSE, token);
  const member =
    challenge?.expiresAt > now &&
    (await store.staff.find({ id: challenge.subjectId, active: true }));
  if (!member) {
    throw new FieldError('code', 'code_expired');
  }
  return { challenge, account: await store.accounts.get(member.accountId) };
}

async function redeemCode(context, { challengeToken, code }) {
  const { challenge, account } = await loadChallenge(context, challengeToken);
  const codeToken = toCodeToken(challenge, code);
  if (!(await findLinkToken(context, CODE_PURPOSE, codeToken))) {
    throw new FieldError('code', 'wrong_code');
  }
  await revokeChallenges(context, challenge.subjectId);
  const memberships = await findMemberships(context, account);
  const membership = memberships.find(
    ({ member }) => member.id === challenge.subjectId,
  );
  return startSession(context, membership, memberships, { codeVerified: true });
}

export async function verifySignInCode({ runtime, body }) {
  const orgId = readLinkOrgId(body.challengeToken);
  const { account } = await runtime.transact(orgId, context =>
    loadChallenge(context, body.challengeToken),
  );
  return throttleAttempt(runtime, account.email, () =>
    runtime.transact(orgId, context => redeemCode(context, body)),
  );
}
