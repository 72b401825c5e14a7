export const staffRoles = ['dsp', 'case_manager', 'admin'];
export const roles = [...staffRoles, 'signer'];

const fieldPermissions = ['work-record', 'assistant-use'];

const caseManagementPermissions = [
  'record-review',
  'timesheet-approve',
  'schedule-manage',
  'goal-manage',
  'document-manage',
  'form-manage',
];

const administrationPermissions = [
  'client-manage',
  'staff-manage',
  'caseload-manage',
  'role-manage',
  'template-manage',
  'billing-manage',
  'organization-manage',
  'audit-read',
];

/** Any one of these opens the Admin Panel. */
export const adminPanelPermissions = [
  ...caseManagementPermissions,
  ...administrationPermissions,
];

export const permissionGroups = {
  fieldWork: [...fieldPermissions, 'timesheet-create'],
  caseManagement: caseManagementPermissions,
  administration: administrationPermissions,
};

export const allPermissions = Object.values(permissionGroups).flat();

/** Admins can't lose these, so that an organization can't lock itself out. */
export const fixedAdminPermissions = ['staff-manage', 'role-manage'];

const defaultRolePermissions = {
  dsp: fieldPermissions,
  case_manager: [
    ...fieldPermissions,
    'timesheet-create',
    ...caseManagementPermissions,
  ],
  admin: allPermissions,
  signer: [],
};

function applyRoleConstraints(role, permissions) {
  if (role === 'signer') {
    return [];
  }
  const fixedPermissions = role === 'admin' ? fixedAdminPermissions : [];
  return allPermissions.filter(
    name => permissions.includes(name) || fixedPermissions.includes(name),
  );
}

/** `rolePermissions` holds the organization's changed defaults, by role. */
export const getRolePermissions = (role, rolePermissions) =>
  applyRoleConstraints(
    role,
    rolePermissions[role] ?? defaultRolePermissions[role],
  );

/** Returns the role's permissions with one member's exceptions applied. */
export function getMemberPermissions(member, rolePermissions) {
  const permissions = [
    ...getRolePermissions(member.role, rolePermissions),
    ...member.grantedPermissions,
  ].filter(name => !member.revokedPermissions.includes(name));
  return applyRoleConstraints(member.role, permissions);
}

/** Access levels that a route or screen can require instead of a permission. */
export const PUBLIC = 'public';
export const ANY_USER = 'any-user';
export const ANY_STAFF = 'any-staff';
export const CLIENT_IMPORT = 'admin with client-manage';
export const STAFF_IMPORT = 'admin with staff-manage';

// An import reads and writes every caseload, which only an admin may see.
const importPermissions = {
  [CLIENT_IMPORT]: 'client-manage',
  [STAFF_IMPORT]: 'staff-manage',
};

/** `requirement` is an access level, a permission, or a list of alternatives. */
export function hasPermission(user, requirement) {
  if (Array.isArray(requirement)) {
    return requirement.some(alternative => hasPermission(user, alternative));
  }
  if (requirement === ANY_STAFF) {
    return user.role !== 'signer';
  }
  if (requirement in importPermissions) {
    return (
      user.role === 'admin' &&
      user.permissions.includes(importPermissions[requirement])
    );
  }
  return (
    [PUBLIC, ANY_USER].includes(requirement) ||
    user.permissions.includes(requirement)
  );
}
