import {
  defineTable,
  encrypted,
  hidden,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../../store/defineTable.js';
import { reviewColumns } from '../../review/columns.js';
import { billingRecords, joinedPayerName } from '../setup/tables.js';

/** The totals are stored by locking. An open cycle's are computed on each read. */
const billingCyclesTable = defineTable({
  name: 'billingCycles',
  columns: {
    periodStart: required('date'),
    periodEnd: required('date'),
    status: optional('text', 'open'),
    totalUnits: optional('integer', 0),
    totalCents: optional('integer', 0),
    visitCount: optional('integer', 0),
    heldCount: optional('integer', 0),
    history: reviewColumns.history,
  },
  scope: billingRecords,
});

/** One date of one billed visit, with the terms that applied at locking. */
const billingLinesTable = defineTable({
  name: 'billingLines',
  columns: {
    cycleId: required('uuid'),
    shiftId: required('uuid'),
    dayIndex: required('integer'),
    /** Mirrors the shift's `serviceDate`, through corrections too. */
    visitDate: required('date'),
    clientId: required('uuid'),
    serviceId: required('uuid'),
    payerId: optional('uuid'),
    authorizationId: optional('uuid'),
    serviceDate: required('date'),
    minutes: required('integer'),
    unit: required('text'),
    rounding: required('text'),
    units: required('integer'),
    groupSize: required('integer'),
    rateCents: optional('integer'),
    amountCents: required('integer'),
    procedureCode: optional('text'),
    modifiers: required('text'),
    placeOfService: optional('text'),
    /** Whether the line goes into an 837P as well as the CSV. */
    claimable: required('boolean'),
    /** Set at export if another cycle claimed the date. The line is added to that claim. */
    claimCycleId: optional('uuid'),
    /** Set if an adjustment takes back the whole visit, which frees its date. */
    reversed: optional('boolean', false),
  },
  scope: billingRecords,
});

/** The unbilled shifts dated in a locked cycle. `id` is the shift's. */
const carriedVisitsTable = defineTable({
  name: 'carriedVisits',
  columns: { serviceDate: required('date') },
  scope: billingRecords,
});

const holdReleasesTable = defineTable({
  name: 'holdReleases',
  columns: {
    shiftId: required('uuid'),
    code: required('text'),
    reason: encrypted(required('text')),
    releasedBy: required('uuid'),
  },
  joins: { releasedByName: joinStaffName('releasedBy') },
  uniqueKeys: [
    {
      name: 'hold_releases_code',
      fields: ['code', 'shiftId'],
      errorCode: 'hold_already_released',
    },
  ],
  scope: billingRecords,
});

const billingAdjustmentsTable = defineTable({
  name: 'billingAdjustments',
  columns: {
    cycleId: required('uuid'),
    shiftId: required('uuid'),
    clientId: required('uuid'),
    payerId: optional('uuid'),
    authorizationId: optional('uuid'),
    serviceDate: required('date'),
    cause: required('text'),
    billedMinutes: required('integer'),
    billedUnits: required('integer'),
    /** Null if a resolved adjustment has changed the claim's units. */
    billedCents: optional('integer'),
    currentMinutes: required('integer'),
    /** Null if the visit's minutes were added up with other visits'. */
    currentUnits: optional('integer'),
    // Each is `{ [serviceDate]: units }`, for a correction or a void.
    billedUnitsByDate: optional('json'),
    currentUnitsByDate: optional('json'),
    /** What the adjustment adds to the used units of its authorization. */
    unitChange: optional('integer', 0),
    // See `rules/billing/lineRates.js`. A correction or a void has neither.
    billedRate: optional('json'),
    currentRate: optional('json'),
    resolvedAt: optional('timestamp'),
    resolvedBy: optional('uuid'),
    resolution: encrypted(optional('text')),
  },
  joins: {
    clientName: joinedClientName,
    payerName: joinedPayerName,
    resolvedByName: joinStaffName('resolvedBy'),
  },
  scope: billingRecords,
});

const billingFilesTable = defineTable({
  name: 'billingFiles',
  columns: {
    cycleId: required('uuid'),
    payerId: optional('uuid'),
    format: required('text'),
    fileName: required('text'),
    storagePath: hidden(required('text')),
    claimCount: optional('integer', 0),
    // The ids of an 837P's claims follow from its series and its order of clients.
    claimSeries: hidden(optional('integer')),
    clientIds: hidden(optional('json', [])),
    replacedAt: optional('timestamp'),
    amountCents: required('integer'),
  },
  joins: { payerName: joinedPayerName },
  scope: billingRecords,
});

export const cycleTables = [
  billingCyclesTable,
  billingLinesTable,
  carriedVisitsTable,
  holdReleasesTable,
  billingAdjustmentsTable,
  billingFilesTable,
];
