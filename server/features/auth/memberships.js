import pick from 'lodash/pick.js';
import { getMemberPermissions } from '../../../rules/permissions.js';
import { describeOrganization } from '../organization/describeOrganization.js';

const userFields = [
  'id',
  'orgId',
  'accountId',
  'displayName',
  'email',
  'role',
  'language',
  'active',
];

/** Returns `{ member, organization }` for each active membership of `account`. */
export async function findMemberships({ orgStore }, account) {
  const originalOrgId = orgStore.orgId;
  const memberships = [];
  for (const orgId of account.orgIds) {
    await orgStore.enterOrganization(orgId);
    const member = await orgStore.staff.find({
      accountId: account.id,
      active: true,
    });
    if (member) {
      const organization = await orgStore.organizations.get(orgId);
      memberships.push({ member, organization });
    }
  }
  await orgStore.enterOrganization(originalOrgId);
  return memberships;
}

export const describeProfile = ({ member, organization }, memberships) => ({
  user: {
    ...pick(member, userFields),
    permissions: getMemberPermissions(member, organization.rolePermissions),
  },
  organization: describeOrganization(organization),
  organizations: memberships.map(membership => ({
    id: membership.organization.id,
    name: membership.organization.name,
    role: membership.member.role,
  })),
});

export async function findActorMemberships(context) {
  const account = await context.orgStore.accounts.get(context.actor.accountId);
  return findMemberships(context, account);
}

export async function readOwnProfile(context) {
  const memberships = await findActorMemberships(context);
  const current = memberships.find(
    ({ member }) => member.id === context.actor.id,
  );
  const { user, ...organizations } = describeProfile(current, memberships);
  return { ...user, ...organizations };
}
