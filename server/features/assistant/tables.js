import {
  defineTable,
  encrypted,
  optional,
  required,
} from '../../store/defineTable.js';
import { createCaseloadFilter } from '../../store/scopes.js';

const getOwnScope = actor => [
  { staffId: actor.id, ...createCaseloadFilter(actor) },
];

const requestColumns = {
  clientId: required('uuid'),
  staffId: required('uuid'),
  language: required('text'),
  /** The numbers and names that the model wrote and wasn't given. */
  unsupportedDetails: encrypted(optional('json', [])),
};

const aiQueriesTable = defineTable({
  name: 'aiQueries',
  columns: {
    ...requestColumns,
    question: encrypted(required('text')),
    /** `answer`, `passages` (the closest ones, with no model) or `not_found`. */
    kind: required('text'),
    answer: encrypted(required('text')),
    citations: encrypted(required('json')),
    /** Every document and form that the answer may draw on. */
    sourceIds: required('json'),
    /** `{ documentId, reason }` for each document that wasn't fully searched. */
    unreadDocuments: required('json'),
  },
  scope: getOwnScope,
});

/** The latest generation of a draft. */
const aiGenerationsTable = defineTable({
  name: 'aiGenerations',
  columns: {
    ...requestColumns,
    recordId: required('uuid'),
    prompt: encrypted(required('text')),
  },
  uniqueKeys: [{ name: 'ai_generations_record', fields: ['recordId'] }],
  scope: getOwnScope,
});

export const assistantTables = [aiQueriesTable, aiGenerationsTable];
