import { ANY_STAFF } from '../../../rules/permissions.js';
import { organizationPatchSchema } from '../../../rules/schemas/organization.js';
import { extractChanges } from '../../http/patch.js';

async function updateOrganization({ store, body }) {
  const organization = await store.organizations.getForUpdate(store.orgId);
  const changes = extractChanges(organization, body);
  return store.organizations.update(organization.id, changes);
}

export const organizationRoutes = [
  {
    method: 'GET',
    url: '/organization',
    summary: "Read the caller's organization",
    permission: ANY_STAFF,
    handler: ({ store }) => store.organizations.get(store.orgId),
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
  },
];
