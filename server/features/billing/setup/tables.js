import mapValues from 'lodash/mapValues.js';
import { authorizationReadPermissions } from '../../../../rules/billing/authorizations.js';
import { hasPermission } from '../../../../rules/permissions.js';
import {
  billingProfileFields,
  payerDefaults,
} from '../../../../rules/schemas/billingSetup.js';
import {
  defineTable,
  encrypted,
  hidden,
  joined,
  joinedClientName,
  optional,
  required,
} from '../../../store/defineTable.js';
import {
  getCaseloadScope,
  createPermissionScope,
} from '../../../store/scopes.js';
import { joinedServiceFields } from '../../organization/services.js';

export const billingRecords = createPermissionScope('billing-manage');

export const joinedPayerName = joined('payerId', 'payers', 'name');

/** One row, whose id is the organization's. */
const billingProfilesTable = defineTable({
  name: 'billingProfiles',
  columns: {
    ...Object.fromEntries(
      billingProfileFields.map(field => [field, required('text')]),
    ),
    taxId: encrypted(required('text')),
  },
  scope: billingRecords,
});

const payersTable = defineTable({
  name: 'payers',
  columns: {
    name: required('text'),
    searchText: hidden(required('text')),
    ...mapValues(payerDefaults, value =>
      optional(typeof value === 'boolean' ? 'boolean' : 'text', value),
    ),
  },
  uniqueKeys: [{ name: 'payers_name', fields: ['name'] }],
  scope: billingRecords,
});

/** How one payer pays for one service. */
const serviceTermsTable = defineTable({
  name: 'serviceTerms',
  columns: {
    payerId: required('uuid'),
    serviceId: required('uuid'),
    procedureCode: required('text'),
    modifiers: required('json'),
    unit: required('text'),
    placeOfService: required('text'),
    /** Entries of `{ startDate, cents, groupSize, modifier }`. */
    rates: required('json'),
  },
  joins: { ...joinedServiceFields, payerName: joinedPayerName },
  uniqueKeys: [
    {
      name: 'service_terms_service',
      fields: ['serviceId', 'payerId'],
      errorCode: 'service_terms_exist',
    },
  ],
  scope: billingRecords,
});

function getAuthorizationScope(actor) {
  if (hasPermission(actor, 'billing-manage')) {
    return [{}];
  }
  return hasPermission(actor, authorizationReadPermissions)
    ? getCaseloadScope(actor)
    : [];
}

const authorizationsTable = defineTable({
  name: 'authorizations',
  columns: {
    clientId: required('uuid'),
    payerId: required('uuid'),
    serviceId: required('uuid'),
    number: encrypted(required('text')),
    startDate: required('date'),
    endDate: required('date'),
    units: required('integer'),
  },
  joins: {
    ...joinedServiceFields,
    clientName: joinedClientName,
    payerName: joinedPayerName,
  },
  scope: getAuthorizationScope,
});

export const setupTables = [
  billingProfilesTable,
  payersTable,
  serviceTermsTable,
  authorizationsTable,
];
