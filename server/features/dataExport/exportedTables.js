// A table is exported through the admin's own scope, unless it is named here.
import { createAuditExclusionFilter } from '../audit/entries.js';

/** These hold credentials and delivery state, not the organization's records. */
const internalTables = [
  'aggregatorAccounts',
  'aggregatorPeople',
  'linkTokens',
  'mails',
  'pendingFiles',
  'receipts',
  'sessions',
  'transferBatches',
];

/** A row of these is exported if the admin may read the parent that it names. */
export const parentKeys = {
  absences: { table: 'clients', field: 'clientId' },
  assignmentExceptions: { table: 'assignments', field: 'assignmentId' },
  assignmentPeriods: { table: 'assignments', field: 'assignmentId' },
  documentPages: { table: 'documents', field: 'documentId' },
  locationPings: { table: 'shifts', field: 'shiftId' },
  shiftActivities: { table: 'shifts', field: 'shiftId' },
  signers: { table: 'workflows', field: 'workflowId' },
  staffTimes: { table: 'staff', field: 'staffId' },
  timesheetAdjustments: { table: 'timesheets', field: 'timesheetId' },
  timesheetEntries: { table: 'staff', field: 'staffId' },
};

/** Each resolves to a filter that the table's routes add to its scope. */
export const filterFactories = { auditEntries: createAuditExclusionFilter };

/** The column that holds the storage path of each row's file. */
export const fileFields = {
  billingFiles: 'storagePath',
  documents: 'storagePath',
  signers: 'imagePath',
};

/** The hidden columns that are part of a record. */
export const extraFields = {
  signers: ['signedContent'],
  timesheets: ['shiftEntries'],
  workflows: ['frozenForm'],
};

export const listExportedTables = ({ tables }) =>
  tables.filter(table => !table.global && !internalTables.includes(table.name));
