import pick from 'lodash/pick.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  catalogQuerySchema,
  newSiteSchema,
  sitePatchSchema,
} from '../../../rules/schemas/organization.js';
import { toSearchText } from '../../../rules/searchText.js';
import { extractChanges } from '../../http/patch.js';
import { listCatalog } from './catalog.js';

/** A visit names the place that it was at by the address's `label`. */
const toSiteRow = site => ({
  ...pick(site, 'id', 'name', 'active'),
  address: { ...site.address, label: site.name },
  searchText: toSearchText(site.name),
});

export const siteRoutes = [
  {
    method: 'GET',
    url: '/sites',
    summary: "List the organization's own sites",
    permission: ANY_STAFF,
    query: catalogQuerySchema,
    handler: ({ store, query }) => listCatalog(store.sites, query),
  },
  {
    method: 'POST',
    url: '/sites',
    summary: 'Add a site',
    permission: 'organization-manage',
    table: 'sites',
    status: 201,
    body: newSiteSchema,
    audit: 'site.save',
    handler: ({ store, body }) => store.sites.insert(toSiteRow(body)),
  },
  {
    method: 'PATCH',
    url: '/sites/:id',
    summary: 'Change a site',
    permission: 'organization-manage',
    table: 'sites',
    body: sitePatchSchema,
    audit: 'site.save',
    handler: ({ store, record, body }) =>
      store.sites.update(
        record.id,
        toSiteRow({ ...record, ...extractChanges(record, body) }),
      ),
  },
];
