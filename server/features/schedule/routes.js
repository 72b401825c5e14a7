import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  pictureScheduleQuerySchema,
  scheduleQuerySchema,
  weekQuerySchema,
} from '../../../rules/schemas/schedule.js';
import {
  findLateVisits,
  findUncoveredVisits,
  readSchedule,
} from './occurrences.js';
import {
  exportPictureSchedule,
  readPictureSchedule,
} from './pictureSchedule.js';
import { exportWeek } from './weekPdf.js';

export const presentWholeList = (context, items) => ({
  items,
  nextCursor: null,
});

export const scheduleRoutes = [
  {
    method: 'GET',
    url: '/schedule',
    summary: "List occurrences between two dates, by default the caller's own",
    permission: ANY_STAFF,
    query: scheduleQuerySchema,
    handler: context => readSchedule(context, context.query),
    present: presentWholeList,
  },
  {
    method: 'GET',
    url: '/schedule/late',
    summary: "List today's late and missed visits",
    permission: 'schedule-manage',
    handler: findLateVisits,
    present: presentWholeList,
  },
  {
    method: 'GET',
    url: '/schedule/uncovered',
    summary: 'List the coming occurrences that need cover',
    permission: 'schedule-manage',
    handler: findUncoveredVisits,
    present: presentWholeList,
  },
  {
    method: 'GET',
    url: '/schedule/week.pdf',
    summary: 'Export seven days of the schedule as a PDF',
    permission: ANY_STAFF,
    query: weekQuerySchema,
    audit: 'schedule.export',
    handler: exportWeek,
  },
  {
    method: 'GET',
    url: '/clients/:id/picture-schedule',
    summary: "Read a client's day as pictures, in the client's language",
    permission: ANY_STAFF,
    parentTable: 'clients',
    query: pictureScheduleQuerySchema,
    handler: readPictureSchedule,
  },
  {
    method: 'GET',
    url: '/clients/:id/picture-schedule.pdf',
    summary: "Export a client's picture schedule as a PDF",
    permission: ANY_STAFF,
    parentTable: 'clients',
    query: pictureScheduleQuerySchema,
    audit: 'schedule.exportPictures',
    handler: exportPictureSchedule,
  },
];
