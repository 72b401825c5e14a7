import { getPersonSearchText } from '../../../rules/names.js';
import { getMemberPermissions } from '../../../rules/permissions.js';
import { getStaffStatus, staffStatusFilters } from './statuses.js';

export const accessFields = [
  'role',
  'grantedPermissions',
  'revokedPermissions',
];

export const toStaffRow = member => ({
  ...member,
  searchText: getPersonSearchText(member),
});

export const presentMember = ({ organization }, { accountId, ...member }) => ({
  ...member,
  hasJoined: accountId !== null,
  status: getStaffStatus({ ...member, accountId }),
  permissions: getMemberPermissions(member, organization.rolePermissions),
});

/** Returns the members who can sign in and hold `permission`. */
export async function findMembersWithPermission(context, permission) {
  const { orgStore, organization } = context;
  const members = await orgStore.staff.findAll({
    where: staffStatusFilters.joined,
    fields: ['displayName', ...accessFields],
  });
  return members.filter(member =>
    getMemberPermissions(member, organization.rolePermissions).includes(
      permission,
    ),
  );
}
