import {
  defineTable,
  encrypted,
  hidden,
  optional,
  required,
} from '../../store/defineTable.js';
import { createCaseloadFilter } from '../../store/scopes.js';

export const clientsTable = defineTable({
  name: 'clients',
  trigramTable: 'client_trigrams',
  columns: {
    displayName: required('text'),
    firstName: optional('text', ''),
    lastName: optional('text', ''),
    searchText: hidden(required('text')),
    /** Whether the record lacks something that EVV or billing needs. */
    incomplete: hidden(optional('boolean', false)),
    sex: optional('text', 'unknown'),
    language: optional('text', 'en'),
    programCodes: optional('json', []),
    dischargedOn: optional('date'),
    dob: encrypted(optional('date')),
    medicaidId: encrypted(optional('text', '')),
    diagnosisCodes: encrypted(optional('json', [])),
    addresses: encrypted(optional('json', [])),
    contacts: encrypted(optional('json', [])),
    allergies: encrypted(optional('json', [])),
    alerts: encrypted(optional('json', [])),
    communication: encrypted(optional('text', '')),
  },
  scope: actor => [createCaseloadFilter(actor, 'id')],
});
