import pick from 'lodash/pick.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  caseloadAssignmentSchema,
  caseloadPatchSchema,
  caseloadQuerySchema,
  caseloadTransferSchema,
  newCaseloadSchema,
} from '../../../rules/schemas/caseloads.js';
import { createClientNameFilter } from '../clients/queries.js';
import {
  assignClients,
  createCaseload,
  endCaseload,
  transferCaseload,
  updateCaseload,
} from './changes.js';
import { createUnendedCaseloadFilter } from './queries.js';

function createEndFilter(ended, today) {
  if (ended === undefined) {
    return {};
  }
  return ended
    ? { endDate: { lt: today } }
    : createUnendedCaseloadFilter(today);
}

async function listCaseloads({ store, query, today }) {
  const filters = [
    pick(query, 'staffId', 'clientId'),
    createEndFilter(query.ended, today),
    await createClientNameFilter(store, query.q),
  ];
  return store.caseloads.list({
    ...query,
    where: { and: filters },
    direction: 'desc',
  });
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
    audit: false,
    handler: createCaseload,
  },
  {
    method: 'POST',
    url: '/caseloads/assign',
    summary: "Put several clients on a staff member's caseload",
    permission: 'caseload-manage',
    body: caseloadAssignmentSchema,
    audit: false,
    handler: assignClients,
  },
  {
    method: 'POST',
    url: '/caseloads/transfer',
    summary: 'Move a whole caseload to a colleague',
    permission: 'caseload-manage',
    body: caseloadTransferSchema,
    audit: false,
    handler: transferCaseload,
  },
  {
    method: 'GET',
    url: '/caseloads/:id',
    summary: 'Read a caseload link',
    permission: ANY_STAFF,
    table: 'caseloads',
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
  {
    method: 'DELETE',
    url: '/caseloads/:id',
    summary: 'End a caseload link now, keeping its past dates',
    permission: 'caseload-manage',
    table: 'caseloads',
    audit: 'caseload.end',
    handler: endCaseload,
  },
];
