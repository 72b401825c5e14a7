import { addMinutes, MINUTES_PER_DAY } from '../../../rules/time.js';
import { UnauthorizedError } from '../../http/errors.js';
import { recordAudit } from '../audit/recordAudit.js';
import { describeProfile } from './memberships.js';
import { REFRESH_LIFETIME_SECONDS } from './tokenService.js';

const RECEIPT_LIFETIME_MINUTES = 180 * MINUTES_PER_DAY;

function issueTokens({ tokens }, { orgId, id: sessionId, generation }) {
  return {
    accessToken: tokens.access.sign({ orgId, sessionId }),
    refreshToken: tokens.refresh.sign({ orgId, sessionId, generation }),
  };
}

async function removeExpiredRows({ orgStore, now }, staffId) {
  await orgStore.sessions.removeWhere({
    staffId,
    refreshedAt: { lt: addMinutes(now, -REFRESH_LIFETIME_SECONDS / 60) },
  });
  await orgStore.receipts.removeWhere({
    staffId,
    createdAt: { lt: addMinutes(now, -RECEIPT_LIFETIME_MINUTES) },
  });
}

/**
 * Opens a session for one of an account's `memberships`, and returns the
 * sign-in reply. It leaves the transaction in that membership's organization.
 */
export async function startSession(
  context,
  membership,
  memberships,
  { codeVerified = false } = {},
) {
  const { orgStore, runtime, now } = context;
  const staffId = membership.member.id;
  await orgStore.enterOrganization(membership.organization.id);
  await removeExpiredRows(context, staffId);
  const session = await orgStore.sessions.insert({
    staffId,
    refreshedAt: now,
    codeVerified,
  });
  await recordAudit(context, { action: 'auth.signIn', staffId });
  return {
    ...issueTokens(runtime, session),
    ...describeProfile(membership, memberships),
  };
}

async function rotateSession({ store, now }, { sessionId, generation }) {
  const session = await store.sessions.find(
    { id: sessionId },
    { forUpdate: true },
  );
  if (!session?.active) {
    return null;
  }
  if (generation === session.generation) {
    const changes = { generation: generation + 1, refreshedAt: now };
    return store.sessions.update(sessionId, changes);
  }
  // The reply to the last refresh was lost: its successor is still unused.
  if (generation === session.generation - 1) {
    return session;
  }
  // An older token has been copied, so the session is revoked for all holders.
  await store.sessions.remove(sessionId);
  return null;
}

export async function refreshSession({ runtime, body }) {
  const claims = runtime.tokens.refresh.verify(body.refreshToken);
  const session = await runtime.transact(claims.orgId, context =>
    rotateSession(context, claims),
  );
  if (!session) {
    throw new UnauthorizedError();
  }
  return issueTokens(runtime, session);
}

/** Accepts either token, since the access token may have expired. */
export async function endSession({ runtime, request, body }) {
  const { orgId, sessionId } = body.refreshToken
    ? runtime.tokens.refresh.verify(body.refreshToken)
    : runtime.tokens.verifyBearer(request.headers.authorization);
  await runtime.transact(orgId, async context => {
    const session = await context.store.sessions.find({ id: sessionId });
    if (session) {
      const { staffId } = session;
      await context.store.sessions.removeWhere({ id: sessionId });
      await recordAudit(context, { action: 'auth.signOut', staffId });
    }
  });
  return {};
}
