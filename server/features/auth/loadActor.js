import pick from 'lodash/pick.js';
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

/** Reads the caller's current role, permissions, organization and caseload. */
export async function loadActor({ store, now }, { orgId, sessionId }) {
  const session = await store.sessions.find({ id: sessionId }, { fields });
  if (!session?.active) {
    throw new UnauthorizedError();
  }
  const today = toLocalDate(now, session.timezone);
  const actor = {
    id: session.staffId,
    sessionId,
    accountId: session.accountId,
    displayName: session.displayName,
    role: session.role,
    language: session.language,
    permissions: getMemberPermissions(session, session.rolePermissions),
    clientIds: caseloadRoles.includes(session.role)
      ? await findCaseloadClientIds(store, session.staffId, today)
      : [],
  };
  const organization = {
    id: orgId,
    ...pick(session, sessionOrganizationFields),
  };
  return { actor, organization, today };
}
