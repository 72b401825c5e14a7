import {
  defineTable,
  encrypted,
  joined,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { joinedServiceFields } from '../organization/services.js';

export const assignmentsTable = defineTable({
  name: 'assignments',
  columns: {
    staffId: required('uuid'),
    clientIds: required('json'),
    serviceId: optional('uuid'),
    siteId: optional('uuid'),
    start: required('timestamp'),
    end: required('timestamp'),
    recurrence: optional('text'),
    note: encrypted(optional('text', '')),
  },
  joins: {
    ...joinedServiceFields,
    staffName: joinStaffName('staffId'),
    siteName: joined('siteId', 'sites', 'name'),
  },
  scope: actor => [actor.role === 'admin' ? {} : { staffId: actor.id }],
});
