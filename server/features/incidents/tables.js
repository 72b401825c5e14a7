import {
  defineTable,
  encrypted,
  hidden,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import {
  createNotExcludedFilter,
  createReviewedScope,
  getStaffWideScope,
} from '../../store/scopes.js';
import { reviewColumns, reviewJoins } from '../review/columns.js';

const getReviewedScope = createReviewedScope({
  ownerField: 'reporterId',
  readPermission: 'record-review',
});

const getIncidentScope = actor =>
  getReviewedScope(actor).map(filter => ({
    ...filter,
    ...createNotExcludedFilter(actor),
  }));

const incidentsTable = defineTable({
  name: 'incidents',
  columns: {
    clientId: required('uuid'),
    /** Who filed it. `authorId` differs if a reviewer corrected the text. */
    reporterId: required('uuid'),
    type: encrypted(optional('text')),
    severity: optional('text'),
    occurredAt: optional('timestamp'),
    discoveredAt: optional('timestamp'),
    /** The local date of `occurredAt`, or of `createdAt` until that is known. */
    serviceDate: required('date'),
    location: encrypted(optional('text', '')),
    involvedStaff: encrypted(optional('json', [])),
    peopleInvolved: encrypted(optional('text', '')),
    narrative: encrypted(optional('text', '')),
    followUp: encrypted(optional('text', '')),
    injuries: encrypted(optional('json', [])),
    notifications: encrypted(optional('json', [])),
    /** Met deadlines: `{ ruleId, name, dueAt, at, reference, staffName }`. */
    reports: encrypted(optional('json', [])),
    aiGenerated: optional('boolean', false),
    /** Whom the latest submission was sent to: `{ id, displayName }`. */
    reviewers: optional('json', []),
    /** The involved staff who may not read it. */
    excludedStaffIds: hidden(optional('json', [])),
    ...reviewColumns,
  },
  joins: {
    ...reviewJoins,
    clientName: joinedClientName,
    reporterName: joinStaffName('reporterId'),
  },
  scope: getIncidentScope,
});

/** What a list row shows, beside the review fields. It is enough for deadlines. */
export const incidentListFields = [
  'clientId',
  'clientName',
  'reporterId',
  'reporterName',
  'type',
  'severity',
  'occurredAt',
  'discoveredAt',
  'serviceDate',
  'reports',
  'aiGenerated',
];

const deadlineRulesTable = defineTable({
  name: 'deadlineRules',
  columns: {
    name: required('text'),
    types: optional('json', []),
    severities: optional('json', []),
    countsFrom: optional('text', 'discovery'),
    hours: optional('integer'),
    nextWorkdayTime: optional('text'),
  },
  scope: getStaffWideScope,
});

export const incidentTables = [incidentsTable, deadlineRulesTable];
