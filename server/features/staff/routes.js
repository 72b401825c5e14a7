import pick from 'lodash/pick.js';
import {
  ANY_STAFF,
  getMemberPermissions,
  hasPermission,
} from '../../../rules/permissions.js';
import {
  newStaffSchema,
  staffPatchSchema,
  staffQuerySchema,
} from '../../../rules/schemas/staff.js';
import { createSearchFilter } from '../../store/filters.js';
import { inviteMember, updateMember } from './members.js';

const managePermissions = ['staff-manage', 'role-manage'];
const directoryFields = ['displayName', 'role', 'active'];
const managedFields = [
  ...directoryFields,
  'email',
  'language',
  'accountId',
  'invitedAt',
  'grantedPermissions',
  'revokedPermissions',
];

const presentMember = ({ organization }, { accountId, ...member }) => ({
  ...member,
  hasJoined: accountId !== null,
  permissions: getMemberPermissions(member, organization.rolePermissions),
});

/** Every colleague may see names and roles. The rest is for those who manage. */
async function listStaff(context) {
  const { store, actor, query } = context;
  const isManager = hasPermission(actor, managePermissions);
  const page = await store.staff.list({
    ...query,
    where: {
      ...(!query.signers && { role: { ne: 'signer' } }),
      ...pick(query, 'role', 'active'),
      ...createSearchFilter(query.q),
    },
    fields: isManager ? managedFields : directoryFields,
    sort: 'searchText',
  });
  return isManager
    ? { ...page, items: page.items.map(item => presentMember(context, item)) }
    : page;
}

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
    method: 'POST',
    url: '/staff',
    summary: 'Add a staff member and mail an invitation',
    permission: 'staff-manage',
    table: 'staff',
    status: 201,
    body: newStaffSchema,
    audit: 'staff.invite',
    handler: inviteMember,
    present: presentMember,
  },
  {
    method: 'GET',
    url: '/staff/:id',
    summary: 'Read a staff member',
    permission: managePermissions,
    table: 'staff',
    present: presentMember,
  },
  {
    method: 'PATCH',
    url: '/staff/:id',
    summary: "Change a staff member's details, role, permissions or access",
    permission: managePermissions,
    table: 'staff',
    body: staffPatchSchema,
    audit: 'staff.update',
    handler: updateMember,
    present: presentMember,
  },
];
