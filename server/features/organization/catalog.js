import pick from 'lodash/pick.js';
import { createSearchFilter } from '../../store/filters.js';

/** Lists the services or the sites of `repository` by name. */
export const listCatalog = (repository, query) =>
  repository.list({
    ...query,
    where: { ...pick(query, 'active'), ...createSearchFilter(query.q) },
    sort: 'searchText',
  });
