import { isDeepStrictEqual } from 'node:util';
import { getMemberPermissions } from '../../../rules/permissions.js';
import { toLocalDate } from '../../../rules/time.js';
import { UnauthorizedError } from '../../http/errors.js';
import { listClientIds, prepareCaseloadQuery } from '../caseloads/queries.js';
import { sessionMemberFields, sessionOrganizationFields } from './tables.js';

const fields = [
  'staffId',
  ...sessionMemberFields,
  ...sessionOrganizationFields,
];
const caseloadRoles = ['dsp', 'case_manager'];

/** Returns the `{ actor, organization, today }` of a request's context. */
function describeCaller(orgId, { session, today, caseloads }) {
  const actor = {
    id: session.staffId,
    sessionId: session.id,
    accountId: session.accountId,
    displayName: session.displayName,
    role: session.role,
    language: session.language,
    permissions: getMemberPermissions(session, session.rolePermissions),
    clientIds: listClientIds(caseloads),
  };
  const organization = { id: orgId };
  for (const field of sessionOrganizationFields) {
    organization[field] = session[field];
  }
  return { actor, organization, today };
}

const findCaseloads = (store, query) =>
  query ? store.caseloads.runQuery(query) : [];

/** Reads all that decides what the session `sessionId` may do at this moment. */
export async function readAccess({ store, now }, sessionId) {
  const sessionQuery = store.sessions.prepareQuery({
    where: { id: sessionId },
    fields,
  });
  const [session] = await store.sessions.runQuery(sessionQuery);
  if (!session?.active) {
    throw new UnauthorizedError();
  }
  const today = toLocalDate(now, session.timezone);
  const caseloadQuery = caseloadRoles.includes(session.role)
    ? prepareCaseloadQuery(store, session.staffId, today)
    : null;
  const facts = {
    session,
    today,
    caseloads: await findCaseloads(store, caseloadQuery),
  };
  return {
    sessionQuery,
    caseloadQuery,
    facts,
    caller: describeCaller(store.orgId, facts),
  };
}

/** Tells, in one round trip, whether `readAccess` would still return `access`. */
export async function isAccessCurrent({ store, now }, access) {
  const today = toLocalDate(now, access.facts.session.timezone);
  const [[session], caseloads] = await Promise.all([
    store.sessions.runQuery(access.sessionQuery),
    findCaseloads(store, access.caseloadQuery),
  ]);
  return isDeepStrictEqual({ session, today, caseloads }, access.facts);
}

/** Reads the caller's current role, permissions, organization and caseload. */
export const loadActor = async (context, { sessionId }) =>
  (await readAccess(context, sessionId)).caller;
