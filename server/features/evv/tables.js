// No route returns a row of these tables. They are read through `orgStore`.
import {
  defineTable,
  encrypted,
  optional,
  required,
} from '../../store/defineTable.js';
import { getEmptyScope } from '../../store/scopes.js';

/** An organization has at most one, whose id is the organization's. */
const aggregatorAccountsTable = defineTable({
  name: 'aggregatorAccounts',
  columns: {
    settings: encrypted(required('json')),
    credentials: encrypted(required('json')),
    lastSequenceId: optional('integer', 0),
  },
  scope: getEmptyScope,
});

/** What the aggregator last accepted for a staff member or client, by their id. */
const aggregatorPeopleTable = defineTable({
  name: 'aggregatorPeople',
  columns: {
    accountKey: required('text'),
    record: encrypted(required('json')),
  },
  scope: getEmptyScope,
});

/** One attempt to transfer some logs. It is deleted when it has finished. */
const transferBatchesTable = defineTable({
  name: 'transferBatches',
  columns: {
    attemptIndex: required('integer'),
    logCount: required('integer'),
    /** Counts the finished steps, so that a repeated job does nothing. */
    stepIndex: optional('integer', 0),
    startedAt: optional('timestamp'),
    /** Set while a worker is calling the aggregator. */
    callStartedAt: optional('timestamp'),
    accountKey: optional('text'),
    /** What is unsent or awaits its result: `{ type, record, receipt? }`. */
    items: encrypted(optional('json', [])),
  },
  scope: getEmptyScope,
});

export const evvTables = [
  aggregatorAccountsTable,
  aggregatorPeopleTable,
  transferBatchesTable,
];
