import {
  defineTable,
  joined,
  optional,
  required,
} from '../../store/defineTable.js';
import { getEmptyScope } from '../../store/scopes.js';

const accountsTable = defineTable({
  name: 'accounts',
  global: true,
  columns: {
    email: required('text'),
    passwordHash: required('text'),
    orgIds: optional('json', []),
  },
  uniqueKeys: [{ name: 'accounts_email', fields: ['email'] }],
  scope: getEmptyScope,
});

const signInAttemptsTable = defineTable({
  name: 'signInAttempts',
  global: true,
  columns: { emailHash: required('text') },
  scope: getEmptyScope,
});

export const sessionMemberFields = [
  'accountId',
  'displayName',
  'role',
  'grantedPermissions',
  'revokedPermissions',
  'language',
  'active',
];

export const sessionOrganizationFields = [
  'name',
  'timezone',
  'evvEnabled',
  'defaultLanguage',
  'weekStartDay',
  'rolePermissions',
];

const joinFields = (foreignKey, table, fields) =>
  Object.fromEntries(
    fields.map(field => [field, joined(foreignKey, table, field)]),
  );

const sessionsTable = defineTable({
  name: 'sessions',
  columns: {
    staffId: required('uuid'),
    generation: optional('integer', 1),
    refreshedAt: required('timestamp'),
    codeVerified: optional('boolean', false),
  },
  // Every request reads these with its session, in one query.
  joins: {
    ...joinFields('staffId', 'staff', sessionMemberFields),
    ...joinFields('orgId', 'organizations', sessionOrganizationFields),
    accessVersion: joined('orgId', 'organizations', 'accessVersion'),
  },
  scope: getEmptyScope,
});

const linkTokensTable = defineTable({
  name: 'linkTokens',
  columns: {
    purpose: required('text'),
    subjectId: required('uuid'),
    tokenHash: required('text'),
    expiresAt: required('timestamp'),
  },
  scope: getEmptyScope,
});

export const authTables = [
  accountsTable,
  signInAttemptsTable,
  sessionsTable,
  linkTokensTable,
];
