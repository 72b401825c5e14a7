import { getMemberPermissions } from '../../../rules/permissions.js';
import { toLocalDate } from '../../../rules/time.js';
import { UnauthorizedError } from '../../http/errors.js';
import { findByIds } from '../../store/findByIds.js';
import { findCaseloadClientIds } from '../caseloads/queries.js';
import { sessionMemberFields, sessionOrganizationFields } from './tables.js';

const fields = [
  'staffId',
  'accessVersion',
  ...sessionMemberFields,
  ...sessionOrganizationFields,
];
const caseloadRoles = ['dsp', 'case_manager'];

/** Returns the `{ actor, organization, today }` of a request's context. */
function describeCaller(orgId, { session, today, clientIds }) {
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

/** Reads all that decides what the session `sessionId` may do at this moment. */
export async function readAccess({ store, now }, sessionId) {
  const session = await store.sessions.find({ id: sessionId }, { fields });
  if (!session?.active) {
    throw new UnauthorizedError();
  }
  const today = toLocalDate(now, session.timezone);
  const clientIds = caseloadRoles.includes(session.role)
    ? await findCaseloadClientIds(store, session.staffId, today)
    : [];
  return {
    caller: describeCaller(store.orgId, { session, today, clientIds }),
    version: session.accessVersion,
  };
}

/** Reads what `isAccessCurrent` needs, for several sessions at once. */
export const readAccessVersions = async ({ store, now }, sessionIds) => ({
  now,
  sessionsById: await findByIds(store.sessions, sessionIds, ['accessVersion']),
});

/** Tells whether `readAccess` would still return the same access. */
export const isAccessCurrent = ({ caller, version }, { now, sessionsById }) =>
  sessionsById[caller.actor.sessionId]?.accessVersion === version &&
  toLocalDate(now, caller.organization.timezone) === caller.today;

/** Reads the caller's current role, permissions, organization and caseload. */
export const loadActor = async (context, { sessionId }) =>
  (await readAccess(context, sessionId)).caller;
