import { ANY_STAFF } from '../../../rules/permissions.js';
import { organizationPatchSchema } from '../../../rules/schemas/organization.js';
import { extractChanges } from '../../http/patch.js';
import { describeOrganization } from './describeOrganization.js';

const presentOrganization = (context, organization) =>
  describeOrganization(organization);

async function updateOrganization({ store, body }) {
  const organization = await store.organizations.getForUpdate(store.orgId);
  const changes = extractChanges(organization, body);
  return store.organizations.update(organization.id, changes);
}

/** Tells which of a new organization's first steps are done. */
async function readSetupProgress({ orgStore, actor }) {
  const organization = await orgStore.organizations.get(orgStore.orgId);
  const hasRecord = async (repository, where) =>
    (await repository.find(where, { fields: [] })) !== null;
  const isColleague = { id: { ne: actor.id } };
  return {
    organization:
      !organization.evvEnabled || organization.aggregatorStateCode !== '',
    staff: await hasRecord(orgStore.staff, isColleague),
    clients: await hasRecord(orgStore.clients),
    caseloads: await hasRecord(orgStore.caseloads),
    invitations: await hasRecord(orgStore.staff, {
      ...isColleague,
      invitedAt: { ne: null },
    }),
  };
}

export const organizationRoutes = [
  {
    method: 'GET',
    url: '/organization/setup',
    summary: 'Tell which steps of setting up are done',
    permission: 'organization-manage',
    handler: readSetupProgress,
  },
  {
    method: 'GET',
    url: '/organization',
    summary: "Read the caller's organization",
    permission: ANY_STAFF,
    handler: ({ store }) => store.organizations.get(store.orgId),
    present: presentOrganization,
  },
  {
    method: 'PATCH',
    url: '/organization',
    summary: "Change the organization's settings",
    permission: 'organization-manage',
    table: 'organizations',
    body: organizationPatchSchema,
    audit: 'organization.update',
    handler: updateOrganization,
    present: presentOrganization,
  },
];
