import {
  defineTable,
  encrypted,
  optional,
  required,
} from '../../store/defineTable.js';
import { getCaseloadScope, createCaseloadFilter } from '../../store/scopes.js';

const planItemColumns = {
  clientId: required('uuid'),
  instructions: encrypted(optional('text', '')),
  active: optional('boolean', true),
};

const goalsTable = defineTable({
  name: 'goals',
  columns: {
    ...planItemColumns,
    outcome: encrypted(required('text')),
    measure: required('text'),
    target: required('integer'),
  },
  scope: getCaseloadScope,
});

const behaviorsTable = defineTable({
  name: 'behaviors',
  columns: { ...planItemColumns, name: encrypted(required('text')) },
  scope: getCaseloadScope,
});

/** One goal, behavior or mood entry. */
const observationsTable = defineTable({
  name: 'observations',
  columns: {
    clientId: required('uuid'),
    staffId: required('uuid'),
    shiftId: optional('uuid'),
    kind: required('text'),
    goalId: optional('uuid'),
    behaviorId: optional('uuid'),
    at: required('timestamp'),
    // `at` in the organization's zone, stored so that queries can group by it.
    date: required('date'),
    hour: required('integer'),
    /** A goal's result, a behavior's intensity, or a mood level. */
    value: required('integer'),
    durationMinutes: optional('integer'),
    antecedent: encrypted(optional('text')),
    intervention: encrypted(optional('text')),
    /** True while its shift is cancelled, or its log is voided and no other is submitted. */
    voided: optional('boolean', false),
  },
  scope: actor => [
    { or: [createCaseloadFilter(actor), { staffId: actor.id }] },
  ],
});

export const goalTables = [goalsTable, behaviorsTable, observationsTable];
