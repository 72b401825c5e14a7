import difference from 'lodash/difference.js';
import isEmpty from 'lodash/isEmpty.js';
import {
  canChangeAccess,
  canChangeEmail,
  canManageMember,
  canNameApprover,
  isAdmin,
} from '../../../rules/accessChanges.js';
import {
  getRolePermissions,
  hasPermission,
} from '../../../rules/permissions.js';
import {
  ConflictError,
  FieldError,
  ForbiddenError,
} from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { replaceInvitation } from './invitations.js';
import { presentMember, toStaffRow } from './members.js';
import { diffPermissions, requireGrant } from './permissionChanges.js';
import { staffStatusFilters } from './statuses.js';

async function requireAnotherAdmin(store, staffId) {
  await store.acquireLock('admins');
  const otherAdminCount = await store.staff.count({
    ...staffStatusFilters.joined,
    role: 'admin',
    id: { ne: staffId },
  });
  if (otherAdminCount === 0) {
    throw new ConflictError('last_admin');
  }
}

/**
 * Stores `permissions` as exceptions, so that the role's defaults still apply.
 * A new `role` without `permissions` drops the exceptions.
 */
function toAccessChanges(context, member, { role = member.role, permissions }) {
  const { actor, organization } = context;
  if (!permissions && role === member.role) {
    return {};
  }
  if (!canChangeAccess(actor, member) || !canManageMember(actor, { role })) {
    throw new ForbiddenError();
  }
  const defaults = getRolePermissions(role, organization.rolePermissions);
  const newPermissions = permissions ?? defaults;
  const permissionChanges = diffPermissions(member.permissions, newPermissions);
  requireGrant(actor, permissionChanges.granted);
  context.annotateAudit({ role, ...permissionChanges });
  return {
    role,
    grantedPermissions: difference(newPermissions, defaults),
    revokedPermissions: difference(defaults, newPermissions),
  };
}

async function checkDetails({ store, actor }, member, details) {
  if (!isEmpty(details) && !hasPermission(actor, 'staff-manage')) {
    throw new ForbiddenError();
  }
  if (details.approverId === member.id) {
    throw new FieldError('approverId', 'own_approver');
  }
  if (details.approverId) {
    await store.staff.get(details.approverId, { fields: [] });
  }
}

/** An invitation that went to the old address is replaced by one to the new. */
async function redirectInvitation(context, member) {
  if (member.hasJoined) {
    throw new FieldError('email', 'email_fixed');
  }
  if (!canChangeEmail(context.actor, member)) {
    throw new ForbiddenError('admin_only');
  }
  if (member.invitedAt) {
    await replaceInvitation(context, member.id);
  }
}

export async function updateMember(context) {
  const { store, actor, record, body } = context;
  const previous = presentMember(context, record);
  if (!canManageMember(actor, previous)) {
    throw new ForbiddenError('admin_only');
  }
  const { role, permissions, ...details } = extractChanges(previous, body);
  await checkDetails(context, previous, details);
  const changes = {
    ...details,
    ...toAccessChanges(context, previous, { role, permissions }),
  };
  const updated = toStaffRow({ ...previous, ...changes });
  if (isAdmin(previous) && !(isAdmin(updated) && updated.active)) {
    await requireAnotherAdmin(store, record.id);
  }
  if (
    updated.approverId !== previous.approverId &&
    !canNameApprover(actor, previous, updated.approverId)
  ) {
    throw new ForbiddenError('admin_only');
  }
  if (updated.email !== previous.email) {
    await redirectInvitation(context, previous);
  }
  if (updated.active !== previous.active) {
    context.annotateAudit({ active: updated.active });
  }
  const member = await store.staff.update(record.id, {
    ...changes,
    searchText: updated.searchText,
  });
  await context.emitEvent('staff.changed', { member });
  return member;
}
