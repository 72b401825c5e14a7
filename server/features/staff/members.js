import difference from 'lodash/difference.js';
import {
  getMemberPermissions,
  getRolePermissions,
  hasPermission,
} from '../../../rules/permissions.js';
import { toSearchText } from '../../../rules/searchText.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { queueMail } from '../mail/sendMail.js';

const canSignIn = { active: true, accountId: { ne: null } };

const getSearchText = ({ displayName, firstName, lastName }) =>
  toSearchText(displayName, firstName, lastName);

export const toStaffRow = member => ({
  ...member,
  searchText: getSearchText(member),
});

/** Returns the members who can sign in and hold `permission`. */
export async function findMembersWithPermission(context, permission) {
  const { orgStore, organization } = context;
  const members = await orgStore.staff.findAll({
    where: canSignIn,
    fields: ['displayName', 'role', 'grantedPermissions', 'revokedPermissions'],
  });
  return members.filter(member =>
    getMemberPermissions(member, organization.rolePermissions).includes(
      permission,
    ),
  );
}

function requireRoleManagement(actor) {
  if (!hasPermission(actor, 'role-manage')) {
    throw new ForbiddenError();
  }
}

export async function inviteMember(context) {
  const { store, actor, organization, body, now } = context;
  if (body.role === 'admin') {
    requireRoleManagement(actor);
  }
  if (body.approverId) {
    await store.staff.get(body.approverId);
  }
  const member = await store.staff.insert(
    toStaffRow({
      language: organization.defaultLanguage,
      ...body,
      invitedAt: now,
    }),
  );
  await queueMail(context, 'invitation', { staffId: member.id });
  return member;
}

async function requireAnotherAdmin(store, staffId) {
  await store.acquireLock('admins');
  const otherAdminCount = await store.staff.count({
    ...canSignIn,
    role: 'admin',
    id: { ne: staffId },
  });
  if (otherAdminCount === 0) {
    throw new ConflictError('last_admin');
  }
}

/** Stores `permissions` as exceptions, so that the role's defaults still apply. */
function toPermissionExceptions(organization, role, permissions) {
  const defaults = getRolePermissions(role, organization.rolePermissions);
  return {
    grantedPermissions: difference(permissions ?? defaults, defaults),
    revokedPermissions: difference(defaults, permissions ?? defaults),
  };
}

export async function updateMember(context) {
  const { store, actor, organization, record, body } = context;
  const { permissions, ...changes } = extractChanges(
    {
      ...record,
      permissions: getMemberPermissions(record, organization.rolePermissions),
    },
    body,
  );
  const updated = { ...record, ...changes };
  const changesAccess = permissions || updated.role !== record.role;
  if (changesAccess || record.role === 'admin') {
    requireRoleManagement(actor);
  }
  if (
    record.role === 'admin' &&
    !(updated.role === 'admin' && updated.active)
  ) {
    await requireAnotherAdmin(store, record.id);
  }
  if (changes.approverId) {
    await store.staff.get(changes.approverId);
  }
  return store.staff.update(record.id, {
    ...changes,
    ...(changesAccess &&
      toPermissionExceptions(organization, updated.role, permissions)),
    searchText: getSearchText(updated),
  });
}
