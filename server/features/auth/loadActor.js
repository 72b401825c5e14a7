import { isDeepStrictEqual } from 'node:util';
import { getMemberPermissions } from '../../../rules/permissions.js';
import { toLocalDate } from '../../../rules/time.js';
import { UnauthorizedError } from '../../http/errors.js';
import { findCaseloadClientIds } from '../caseloads/queries.js';
import { sessionMemberFields, sessionOrganizationFields } from './tables.js';

const fields = [
  'staffId',
  ...sessionMemberFields,
  ...sessionOrganizationFields,
];
const caseloadRoles = ['dsp', 'case_manager'];

async function getActiveSession(store, sessionId) {
  const session = await store.sessions.find({ id: sessionId }, { fields });
  if (!session?.active) {
    throw new UnauthorizedError();
  }
  return session;
}

const findClientIds = (store, { staffId, role }, today) =>
  caseloadRoles.includes(role)
    ? findCaseloadClientIds(store, staffId, today)
    : [];

/** Reads all that decides what the session `sessionId` may do at this moment. */
export async function readAccess({ store, now }, sessionId) {
  const session = await getActiveSession(store, sessionId);
  const today = toLocalDate(now, session.timezone);
  return {
    session,
    today,
    clientIds: await findClientIds(store, session, today),
  };
}

/** Tells, in one round trip, whether `readAccess` would still return `access`. */
export async function isAccessCurrent({ store, now }, access) {
  const today = toLocalDate(now, access.session.timezone);
  const [session, clientIds] = await Promise.all([
    store.sessions.find({ id: access.session.id }, { fields }),
    findClientIds(store, access.session, today),
  ]);
  return isDeepStrictEqual({ session, today, clientIds }, access);
}

/** Returns the `{ actor, organization, today }` of a request's context. */
export function describeCaller(orgId, { session, today, clientIds }) {
  const actor = {
    id: session.staffId,
    sessionId: session.id,
    accountId: session.accountId,
    displayName: session.displayName,
    role: session.role,
    language: session.language,
    permissions: getMemberPermissions(session, session.rolePermissions),
    clientIds,
  };
  const organization = { id: orgId };
  for (const field of sessionOrganizationFields) {
    organization[field] = session[field];
  }
  return { actor, organization, today };
}

/** Reads the caller's current role, permissions, organization and caseload. */
export const loadActor = async (context, { orgId, sessionId }) =>
  describeCaller(orgId, await readAccess(context, sessionId));
