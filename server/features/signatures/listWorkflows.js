import pick from 'lodash/pick.js';
import without from 'lodash/without.js';
import { matchesSearch } from '../../../rules/searchText.js';
import { getExpiryWindow } from '../../../rules/workflows.js';
import { createRangeFilter } from '../../store/filters.js';
import { findAllInPages } from '../../store/readPages.js';
import { excludeDischarged } from '../clients/queries.js';
import { workflowsTable } from './tables.js';
import { attachSigners } from './workflowType.js';

const listFields = without(workflowsTable.defaultFields, 'history');

/** `declined` and `expiring` select the workflows that need attention. */
export async function createStatusFilter({ orgStore, today }, status) {
  if (status === 'expiring') {
    const workflows = await orgStore.workflows.findAll({
      where: {
        status: 'completed',
        renewedAt: null,
        ...createRangeFilter('expiresOn', getExpiryWindow(today)),
      },
      fields: ['clientId'],
    });
    const renewable = await excludeDischarged(orgStore, workflows);
    return { id: { in: renewable.map(({ id }) => id) } };
  }
  if (status === 'declined') {
    const signers = await orgStore.signers.findAll({
      where: { status, voidedAt: null },
      fields: ['workflowId'],
    });
    return { id: { in: signers.map(signer => signer.workflowId) } };
  }
  return status ? { status } : {};
}

// Names are encrypted, so they are matched here and not by the database.
async function narrowToSearch({ store, query }, where) {
  const workflows = await findAllInPages(store.workflows, {
    where,
    fields: ['name', 'clientName'],
  });
  const matches = workflows.filter(({ name, clientName }) =>
    matchesSearch(`${name} ${clientName}`, query.q),
  );
  return { id: { in: matches.map(({ id }) => id) } };
}

export async function listWorkflows(context) {
  const { store, query } = context;
  const where = {
    ...pick(query, 'clientId', 'formInstanceId'),
    ...(await createStatusFilter(context, query.status)),
  };
  const page = await store.workflows.list({
    ...query,
    ...(query.status === 'expiring'
      ? { sort: 'expiresOn' }
      : { direction: 'desc' }),
    where: query.q ? await narrowToSearch(context, where) : where,
    fields: listFields,
  });
  return { ...page, items: await attachSigners(context, page.items) };
}
