import {
  defineTable,
  encrypted,
  hidden,
  joined,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { createReviewedScope } from '../../store/scopes.js';
import { joinedServiceFields } from '../organization/services.js';
import { reviewColumns, reviewJoins } from '../review/columns.js';
import { shiftsTable } from '../shifts/tables.js';

export const serviceLogsTable = defineTable({
  name: 'serviceLogs',
  columns: {
    shiftId: required('uuid'),
    clientId: required('uuid'),
    /** Who worked the shift. `authorId` differs if a reviewer wrote the text. */
    staffId: required('uuid'),
    serviceId: required('uuid'),
    serviceDate: required('date'),
    units: required('integer'),
    flagged: required('boolean'),
    narrative: encrypted(optional('text', '')),
    aiGenerated: optional('boolean', false),
    evvStatus: optional('text', 'not_sent'),
    /** Why an approved log isn't being sent. */
    evvNotice: optional('text'),
    evvBatchId: hidden(optional('uuid')),
    /** True if the visit has changed since its batch read it. */
    evvStale: hidden(optional('boolean', false)),
    /** The aggregator account that has the visit, or may have it. */
    evvAccountKey: hidden(optional('text')),
    /** What that aggregator's client needs in order to amend the visit. */
    evvRemoteState: hidden(encrypted(optional('json'))),
    evvAttempts: encrypted(optional('json', [])),
    ...reviewColumns,
  },
  joins: {
    ...reviewJoins,
    ...joinedServiceFields,
    evvRequired: joined('serviceId', 'services', 'evvRequired'),
    clientName: joinedClientName,
    staffName: joinStaffName('staffId'),
  },
  uniqueKeys: [
    {
      name: 'service_logs_shift',
      fields: ['shiftId'],
      where: { voidedAt: null },
      errorCode: 'log_exists',
    },
  ],
  lockParent: { table: shiftsTable, field: 'shiftId' },
  scope: createReviewedScope({
    ownerField: 'staffId',
    readPermission: 'record-review',
  }),
});
