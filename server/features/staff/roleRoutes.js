import { canChangeRoleDefaults } from '../../../rules/accessChanges.js';
import {
  getMemberPermissions,
  getRolePermissions,
  staffRoles,
} from '../../../rules/permissions.js';
import { rolePatchSchema } from '../../../rules/schemas/staff.js';
import { ForbiddenError, NotFoundError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { accessFields } from './members.js';
import { diffPermissions, requireGrant } from './permissionChanges.js';

const describeRole = (role, { rolePermissions }) => ({
  role,
  permissions: getRolePermissions(role, rolePermissions),
});

async function listExceptions({ store, organization: { rolePermissions } }) {
  const members = await store.staff.findAll({
    where: { active: true },
    fields: ['displayName', ...accessFields],
    sort: 'searchText',
  });
  const items = members
    .map(member => ({
      id: member.id,
      displayName: member.displayName,
      role: member.role,
      permissions: getMemberPermissions(member, rolePermissions),
      ...diffPermissions(
        getRolePermissions(member.role, rolePermissions),
        getMemberPermissions(member, rolePermissions),
      ),
    }))
    .filter(({ granted, revoked }) => granted.length + revoked.length > 0);
  return { items, nextCursor: null };
}

async function updateRole({ store, actor, params, body, annotateAudit }) {
  const { role } = params;
  if (!staffRoles.includes(role)) {
    throw new NotFoundError();
  }
  if (!canChangeRoleDefaults(actor, role)) {
    throw new ForbiddenError('admin_only');
  }
  const organization = await store.organizations.getForUpdate(store.orgId);
  const previous = describeRole(role, organization);
  const { permissions } = { ...previous, ...extractChanges(previous, body) };
  const permissionChanges = diffPermissions(previous.permissions, permissions);
  requireGrant(actor, permissionChanges.granted);
  annotateAudit({ role, ...permissionChanges });
  const saved = await store.organizations.update(organization.id, {
    rolePermissions: { ...organization.rolePermissions, [role]: permissions },
  });
  return describeRole(role, saved);
}

export const roleRoutes = [
  {
    method: 'GET',
    url: '/roles',
    summary: "List each role's default permissions",
    permission: ['staff-manage', 'role-manage'],
    handler: ({ organization }) => ({
      items: staffRoles.map(role => describeRole(role, organization)),
      nextCursor: null,
    }),
  },
  {
    method: 'GET',
    url: '/roles/exceptions',
    summary: "List the staff whose permissions differ from their role's",
    permission: 'role-manage',
    handler: listExceptions,
  },
  {
    method: 'PATCH',
    url: '/roles/:role',
    summary: "Change a role's default permissions",
    permission: 'role-manage',
    body: rolePatchSchema,
    audit: 'role.update',
    handler: updateRole,
  },
];
