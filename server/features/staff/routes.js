import pick from 'lodash/pick.js';
import { canManageMember } from '../../../rules/accessChanges.js';
import { ANY_STAFF, hasPermission } from '../../../rules/permissions.js';
import {
  newStaffSchema,
  staffPatchSchema,
  staffQuerySchema,
} from '../../../rules/schemas/staff.js';
import { ForbiddenError } from '../../http/errors.js';
import { createSearchFilter } from '../../store/filters.js';
import { revokeAccountAccess } from '../auth/revokeAccountAccess.js';
import {
  inviteMember,
  inviteUninvitedMembers,
  resendInvitation,
} from './invitations.js';
import { accessFields, presentMember } from './members.js';
import { staffStatusFilters } from './statuses.js';
import { updateMember } from './updateMember.js';

const managePermissions = ['staff-manage', 'role-manage'];
const directoryFields = ['displayName', 'role', 'active'];
const managedFields = [
  ...directoryFields,
  ...accessFields,
  'email',
  'language',
  'accountId',
  'invitedAt',
];

/** Every colleague may see names and roles. The rest is for those who manage. */
async function listStaff(context) {
  const { store, actor, query } = context;
  const isManager = hasPermission(actor, managePermissions);
  // A signer is the family of a client who may be outside the caller's caseload.
  const includesSigners =
    query.signers &&
    hasPermission(actor, [managePermissions, 'form-manage', 'audit-read']);
  const page = await store.staff.list({
    ...query,
    where: {
      ...pick(query, 'role', 'active'),
      ...staffStatusFilters[query.status],
      and: [
        createSearchFilter(query.q),
        includesSigners ? {} : { role: { ne: 'signer' } },
      ],
    },
    fields: isManager ? managedFields : directoryFields,
    sort: 'searchText',
  });
  return isManager
    ? { ...page, items: page.items.map(item => presentMember(context, item)) }
    : page;
}

async function signOutEverywhere(context) {
  const { actor, record } = context;
  if (!canManageMember(actor, record)) {
    throw new ForbiddenError('admin_only');
  }
  if (record.accountId) {
    await revokeAccountAccess(context, record.accountId);
  }
  return record;
}

const memberRoute = { table: 'staff', present: presentMember };

export const staffRoutes = [
  {
    method: 'GET',
    url: '/staff',
    summary: 'List and search staff',
    permission: ANY_STAFF,
    query: staffQuerySchema,
    handler: listStaff,
  },
  {
    ...memberRoute,
    method: 'POST',
    url: '/staff',
    summary: 'Add a staff member and mail an invitation',
    permission: 'staff-manage',
    status: 201,
    body: newStaffSchema,
    audit: 'staff.invite',
    handler: inviteMember,
  },
  {
    method: 'POST',
    url: '/staff/invite-all',
    summary: 'Mail an invitation to everyone who has had none',
    permission: 'staff-manage',
    audit: false,
    handler: inviteUninvitedMembers,
  },
  {
    ...memberRoute,
    method: 'GET',
    url: '/staff/:id',
    summary: 'Read a staff member',
    permission: managePermissions,
  },
  {
    ...memberRoute,
    method: 'PATCH',
    url: '/staff/:id',
    summary: "Change a staff member's details, role, permissions or access",
    permission: managePermissions,
    body: staffPatchSchema,
    audit: 'staff.update',
    handler: updateMember,
  },
  {
    ...memberRoute,
    method: 'POST',
    url: '/staff/:id/invite',
    summary: 'Mail a new invitation, which replaces earlier ones',
    permission: 'staff-manage',
    audit: 'staff.invite',
    handler: resendInvitation,
  },
  {
    ...memberRoute,
    method: 'POST',
    url: '/staff/:id/sign-out',
    summary: "End a staff member's sessions on every device",
    permission: 'staff-manage',
    audit: 'staff.signOut',
    handler: signOutEverywhere,
  },
];
