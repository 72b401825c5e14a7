// Who may change whose access. Someone who isn't an admin can't widen their own,
// directly or through a second account.
import { adminPanelPermissions, hasPermission } from './permissions.js';

export const isAdmin = member => member.role === 'admin';

export const canManageMember = (user, member) =>
  isAdmin(user) || !isAdmin(member);

export const canChangeAccess = (user, member) =>
  hasPermission(user, 'role-manage') &&
  (isAdmin(user) || (!isAdmin(member) && member.id !== user.id));

export const canChangeRoleDefaults = (user, role) =>
  isAdmin(user) || !['admin', user.role].includes(role);

export const canGrantPermission = (user, permission) =>
  isAdmin(user) ||
  !adminPanelPermissions.includes(permission) ||
  hasPermission(user, permission);

/** A new address would receive the invitation, and with it the caseload. */
export const canChangeEmail = (user, member) =>
  isAdmin(user) && !member.hasJoined;

/** An approver reads all of that member's timesheets, and signs off their pay. */
export const canNameApprover = (user, member, approverId) =>
  isAdmin(user) || ![member.id, approverId].includes(user.id);

export const canExtendCaseload = (user, staffId) =>
  isAdmin(user) || staffId !== user.id;
