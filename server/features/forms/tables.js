import pick from 'lodash/pick.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  defineTable,
  encrypted,
  hidden,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { createReviewedScope, getStaffWideScope } from '../../store/scopes.js';
import { reviewColumns } from '../review/columns.js';

/** The review columns of a record that is drafted and voided, but not approved. */
export const draftColumns = pick(reviewColumns, [
  'authorId',
  'status',
  'submittedAt',
  'voidedAt',
  'voidedBy',
  'voidReason',
  'history',
]);

const wordingColumns = {
  name: required('text'),
  searchText: hidden(required('text')),
  language: required('text'),
  fields: required('json'),
  /** `{ [language]: { name, labels: { [field key]: text }, accepted } }` */
  translations: optional('json', {}),
};

export const formTemplatesTable = defineTable({
  name: 'formTemplates',
  columns: {
    ...wordingColumns,
    englishSortText: hidden(required('text')),
    spanishSortText: hidden(required('text')),
    active: optional('boolean', true),
  },
  scope: getStaffWideScope,
});

/** A form has its own copy of the wording. `submittedAt` is when it was completed. */
export const formsTable = defineTable({
  name: 'forms',
  columns: {
    templateId: required('uuid'),
    clientId: required('uuid'),
    aiGenerated: optional('boolean', false),
    values: encrypted(optional('json', {})),
    ...wordingColumns,
    ...draftColumns,
  },
  joins: {
    clientName: joinedClientName,
    authorName: joinStaffName('authorId'),
  },
  scope: createReviewedScope({
    ownerField: 'authorId',
    readPermission: ANY_STAFF,
  }),
});
