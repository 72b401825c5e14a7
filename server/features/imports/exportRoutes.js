// An exported list imports again unchanged, so it also serves as a template.
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import { createCsvStreamResponse } from '../../http/csv.js';
import { readPages } from '../../store/readPages.js';
import { createActiveCaseloadFilter } from '../caseloads/queries.js';
import { addressFields } from './mergeClient.js';

const personFields = ['displayName', 'firstName', 'lastName', 'dob'];

const clientFields = [
  ...personFields,
  'sex',
  'medicaidId',
  'language',
  'programCodes',
  'diagnosisCodes',
  ...addressFields,
  'allergies',
  'alerts',
  'communication',
  'guardianName',
  'guardianPhone',
  'guardianEmail',
  'emergencyName',
  'emergencyPhone',
  'dischargedOn',
  'primaryStaff',
  'supportStaff',
];

const staffFields = [
  ...personFields,
  'email',
  'role',
  'active',
  'language',
  'stateWorkerId',
  'payrollId',
];

function flattenClient(client, links = []) {
  const guardian = client.contacts.find(contact => contact.guardian);
  const emergencyContact = client.contacts.find(contact => contact.emergency);
  const listStaff = role =>
    links
      .filter(link => link.staffActive && link.role === role)
      .map(link => link.staffName);
  return {
    ...client,
    ...pick(client.addresses[0], addressFields),
    guardianName: guardian?.name,
    guardianPhone: guardian?.phone,
    guardianEmail: guardian?.email,
    emergencyName: emergencyContact?.name,
    emergencyPhone: emergencyContact?.phone,
    primaryStaff: listStaff('primary'),
    supportStaff: listStaff('support'),
  };
}

async function listClients({ store, today }, options) {
  const page = await store.clients.list(options);
  const links = await store.caseloads.findAll({
    where: {
      clientId: { in: page.items.map(client => client.id) },
      ...createActiveCaseloadFilter(today),
    },
    sort: 'createdAt',
  });
  const linksByClient = groupBy(links, 'clientId');
  const items = page.items.map(client =>
    flattenClient(client, linksByClient[client.id]),
  );
  return { ...page, items };
}

function toCell(value) {
  if (Array.isArray(value)) {
    return value.join('; ');
  }
  return typeof value === 'boolean' ? String(value) : value;
}

async function* readRows({ transact, translate }, fields, listRecords) {
  yield fields.map(field => translate(`imports.fields.${field}`));
  const listPage = page =>
    transact(context => listRecords(context, { ...page, sort: 'searchText' }));
  for await (const record of readPages(listPage)) {
    yield fields.map(field => toCell(record[field]));
  }
}

export const exportRoutes = [
  {
    method: 'GET',
    url: '/exports/clients',
    summary: 'Export the clients whom the caller may see as CSV',
    permission: 'client-manage',
    audit: 'export.clients',
    transaction: false,
    handler: context =>
      createCsvStreamResponse(
        `clients-${context.today}.csv`,
        readRows(context, clientFields, listClients),
      ),
  },
  {
    method: 'GET',
    url: '/exports/staff',
    summary: 'Export the staff as CSV',
    permission: 'staff-manage',
    audit: 'export.staff',
    transaction: false,
    handler: context =>
      createCsvStreamResponse(
        `staff-${context.today}.csv`,
        readRows(context, staffFields, ({ store }, options) =>
          store.staff.list(options),
        ),
      ),
  },
];
