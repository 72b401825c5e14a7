import { defineTable, required } from '../../store/defineTable.js';
import { noRecords } from '../../store/scopes.js';

/** A client who was marked absent on a group's roster. */
export const absencesTable = defineTable({
  name: 'absences',
  columns: {
    groupId: required('uuid'),
    clientId: required('uuid'),
    markedBy: required('uuid'),
  },
  scope: noRecords,
});
