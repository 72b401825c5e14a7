import pick from 'lodash/pick.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  caseloadPatchSchema,
  caseloadQuerySchema,
  newCaseloadSchema,
} from '../../../rules/schemas/caseloads.js';
import { addDays } from '../../../rules/time.js';
import { FieldError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { createClientNameFilter } from '../clients/queries.js';

async function listCaseloads({ store, query }) {
  const nameFilter = await createClientNameFilter(store, query.q);
  return store.caseloads.list({
    ...query,
    where: { and: [pick(query, 'staffId', 'clientId'), nameFilter] },
    direction: 'desc',
  });
}

async function createCaseload({ store, body, today }) {
  const caseload = { startDate: today, ...body };
  await store.clients.get(body.clientId, { fields: [] });
  const member = await store.staff.get(body.staffId, { fields: ['role'] });
  if (member.role === 'signer') {
    throw new FieldError('staffId', 'signer_caseload');
  }
  if (caseload.endDate && caseload.endDate < caseload.startDate) {
    throw new FieldError('endDate', 'end_before_start');
  }
  return store.caseloads.insert(caseload);
}

/** Ending a caseload on the day before its start cancels it. */
function updateCaseload({ store, record, body }) {
  const changes = extractChanges(record, body);
  const { startDate, endDate } = { ...record, ...changes };
  if (endDate && endDate < addDays(startDate, -1)) {
    throw new FieldError('endDate', 'end_before_start');
  }
  return store.caseloads.update(record.id, changes);
}

export const caseloadRoutes = [
  {
    method: 'GET',
    url: '/caseloads',
    summary: 'List caseload links between staff and clients',
    permission: ANY_STAFF,
    query: caseloadQuerySchema,
    handler: listCaseloads,
  },
  {
    method: 'POST',
    url: '/caseloads',
    summary: "Put a client on a staff member's caseload",
    permission: 'caseload-manage',
    table: 'caseloads',
    status: 201,
    body: newCaseloadSchema,
    audit: 'caseload.create',
    handler: createCaseload,
  },
  {
    method: 'PATCH',
    url: '/caseloads/:id',
    summary: "Change a caseload link's role or dates",
    permission: 'caseload-manage',
    table: 'caseloads',
    body: caseloadPatchSchema,
    audit: 'caseload.update',
    handler: updateCaseload,
  },
];
