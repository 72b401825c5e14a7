import pick from 'lodash/pick.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import { pageQuerySchema } from '../../../rules/schemas/common.js';
import {
  clockInSchema,
  clockOutSchema,
  newActivitySchema,
  pingsSchema,
  shiftQuerySchema,
} from '../../../rules/schemas/shifts.js';
import { createDayRangeFilter } from '../../store/filters.js';
import { createClientNameFilter } from '../clients/queries.js';
import { addActivity, presentShift } from './activities.js';
import { findAdoptableAddresses } from './adoptLocation.js';
import { clockIn } from './clockIn.js';
import { clockOut } from './clockOut.js';
import { canDecideOnShift, isShiftReviewer } from './confirmation.js';
import { addPings } from './pings.js';
import { findOverlappingShifts } from './saveShift.js';

async function listShifts({ store, organization, query }) {
  const filters = [
    pick(query, 'staffId', 'clientId', 'status'),
    createDayRangeFilter('effectiveStart', query, organization.timezone),
    await createClientNameFilter(store, query.q),
  ];
  return store.shifts.list({
    ...query,
    where: { and: filters },
    sort: 'effectiveStart',
    direction: 'desc',
  });
}

/** A shift that the caller may not read shows only its times. */
async function listOverlaps(context, shift) {
  const overlapping = await findOverlappingShifts(context, shift);
  const timeFields = ['effectiveStart', 'effectiveEnd'];
  return overlapping.map(other =>
    isShiftReviewer(context.actor, other)
      ? pick(other, timeFields, 'id', 'clientName', 'staffName')
      : pick(other, timeFields),
  );
}

/** Billing staff see every visit, but not what was written during it. */
async function findReadableActivities(context) {
  const { actor, record: shift } = context;
  const mayRead =
    actor.role === 'admin' ||
    actor.id === shift.staffId ||
    isShiftReviewer(actor, shift);
  return mayRead ? (await presentShift(context, shift)).activities : [];
}

/** A listener of `shift.presenting` may add properties to `shift`. */
async function readShift(context) {
  const { record } = context;
  const shift = {
    ...record,
    activities: await findReadableActivities(context),
  };
  shift.canReview = await canDecideOnShift(context, record);
  shift.adoptableAddresses = shift.canReview
    ? await findAdoptableAddresses(context, record)
    : [];
  shift.overlaps = await listOverlaps(context, record);
  await context.emitEvent('shift.presenting', { shift });
  return shift;
}

export const shiftRoutes = [
  {
    method: 'GET',
    url: '/shifts',
    summary: 'List shifts, newest first',
    permission: ANY_STAFF,
    query: shiftQuerySchema,
    handler: listShifts,
  },
  {
    method: 'POST',
    url: '/shifts',
    summary: 'Clock in',
    permission: 'work-record',
    table: 'shifts',
    status: 201,
    body: clockInSchema,
    audit: 'shift.clockIn',
    handler: clockIn,
  },
  {
    method: 'GET',
    url: '/shifts/:id',
    summary: 'Read a shift with its activities',
    permission: ANY_STAFF,
    table: 'shifts',
    handler: readShift,
  },
  {
    method: 'POST',
    url: '/shifts/:id/clock-out',
    summary: 'Clock out',
    permission: ANY_STAFF,
    table: 'shifts',
    body: clockOutSchema,
    audit: 'shift.clockOut',
    handler: clockOut,
  },
  {
    method: 'GET',
    url: '/shifts/:id/activities',
    summary: "List a shift's activities, oldest first",
    permission: ANY_STAFF,
    parentTable: 'shifts',
    handler: async context => ({
      items: await findReadableActivities(context),
      nextCursor: null,
    }),
  },
  {
    method: 'POST',
    url: '/shifts/:id/activities',
    summary: 'Add an activity to a shift',
    permission: 'work-record',
    parentTable: 'shifts',
    status: 201,
    body: newActivitySchema,
    audit: 'shift.addActivity',
    handler: addActivity,
  },
  {
    method: 'POST',
    url: '/shifts/:id/pings',
    summary: 'Add one location ping, or a batch',
    permission: ANY_STAFF,
    parentTable: 'shifts',
    status: 201,
    body: pingsSchema,
    audit: 'shift.addPings',
    handler: addPings,
  },
  {
    method: 'GET',
    url: '/shifts/:id/pings',
    summary: "List a shift's location pings",
    permission: ANY_STAFF,
    parentTable: 'shifts',
    query: pageQuerySchema,
    handler: ({ orgStore, record, query }) =>
      orgStore.locationPings.list({
        ...query,
        where: { shiftId: record.id },
        sort: 'at',
      }),
  },
];
