import { NotFoundError, UnauthorizedError } from '../../http/errors.js';
import { findActorMemberships, findMemberships } from './memberships.js';
import { verifyPassword } from './passwords.js';
import { startSession } from './sessions.js';
import { startChallenge } from './signInCodes.js';
import { throttleAttempt } from './throttle.js';

/** Returns the account, or throws the same 401 whether or not it exists. */
export const authenticateAccount = (runtime, { email, password }) =>
  throttleAttempt(runtime, email, async () => {
    const account = await runtime.transact(null, ({ store }) =>
      store.accounts.find({ email }),
    );
    if (!(await verifyPassword(account, password))) {
      throw new UnauthorizedError('wrong_credentials');
    }
    return account;
  });

const startSessionOrChallenge = (
  context,
  membership,
  memberships,
  { codeVerified },
) =>
  membership.organization.signInCodeRequired && !codeVerified
    ? startChallenge(context, membership)
    : startSession(context, membership, memberships, { codeVerified });

export async function signIn({ runtime, body }) {
  const { id, passwordHash } = await authenticateAccount(runtime, body);
  return runtime.transact(null, async context => {
    // The password may have been replaced while it was being verified.
    const account = await context.store.accounts.find(
      { id, passwordHash },
      { forUpdate: true },
    );
    if (!account) {
      throw new UnauthorizedError('wrong_credentials');
    }
    const memberships = await findMemberships(context, account);
    if (memberships.length === 0) {
      throw new UnauthorizedError('account_inactive');
    }
    return startSessionOrChallenge(context, memberships[0], memberships, {
      codeVerified: false,
    });
  });
}

/** The caller's session stays open, so its unsent work can still be sent. */
export async function selectOrganization(context) {
  const memberships = await findActorMemberships(context);
  const membership = memberships.find(
    ({ organization }) => organization.id === context.body.orgId,
  );
  if (!membership) {
    throw new NotFoundError();
  }
  const { codeVerified } = await context.orgStore.sessions.get(
    context.actor.sessionId,
  );
  const result = await startSessionOrChallenge(
    context,
    membership,
    memberships,
    { codeVerified },
  );
  await context.orgStore.enterOrganization(context.organization.id);
  return result;
}
