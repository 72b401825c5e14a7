import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  newTimesheetEntrySchema,
  timesheetEntryPatchSchema,
  timesheetEntryQuerySchema,
} from '../../../rules/schemas/timesheets.js';
import { MINUTES_PER_DAY } from '../../../rules/time.js';
import { isEditableSheet } from '../../../rules/timesheets.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { createRangeFilter } from '../../store/filters.js';
import { isDateLocked } from '../billing/lockedPeriods.js';
import { presentManualEntry } from './sheetContent.js';
import { lockSheet, markStarted } from './sheets.js';

/** Locks the caller's sheet for `date`, or throws a 409 if that date is closed. */
async function lockEditableDate(context, date) {
  const sheet = await lockSheet(context, context.actor.id, date);
  if (!isEditableSheet(sheet)) {
    throw new ConflictError('timesheet_submitted');
  }
  if (await isDateLocked(context, date)) {
    throw new ConflictError('entry_in_locked_cycle');
  }
  await markStarted(context, sheet);
}

async function checkDayTotal({ store }, date) {
  const [{ minutes }] = await store.timesheetEntries.aggregate({
    where: { date },
    sum: ['minutes'],
  });
  if (minutes > MINUTES_PER_DAY) {
    throw new FieldError('minutes', 'entries_exceed_day');
  }
}

async function createEntry(context) {
  const { store, actor, body } = context;
  await lockEditableDate(context, body.date);
  const entry = await store.timesheetEntries.insert({
    ...body,
    staffId: actor.id,
  });
  await checkDayTotal(context, entry.date);
  return entry;
}

async function updateEntry(context) {
  const { store, record, body } = context;
  const changes = extractChanges(record, body);
  await lockEditableDate(context, record.date);
  if (changes.date) {
    await lockEditableDate(context, changes.date);
  }
  const entry = await store.timesheetEntries.update(record.id, changes);
  await checkDayTotal(context, entry.date);
  return entry;
}

async function deleteEntry(context) {
  const { store, record } = context;
  await lockEditableDate(context, record.date);
  await store.timesheetEntries.remove(record.id);
  return { id: record.id };
}

async function listEntries({ store, query }) {
  const page = await store.timesheetEntries.list({
    ...query,
    where: createRangeFilter('date', query),
    sort: 'date',
    direction: 'desc',
  });
  return { ...page, items: page.items.map(presentManualEntry) };
}

const present = (context, entry) => presentManualEntry(entry);

export const entryRoutes = [
  {
    method: 'GET',
    url: '/timesheet-entries',
    summary: "List the caller's manual entries",
    permission: ANY_STAFF,
    query: timesheetEntryQuerySchema,
    handler: listEntries,
  },
  {
    method: 'POST',
    url: '/timesheet-entries',
    summary: 'Add time whose serviceCode is travel, training, leave or other',
    permission: 'timesheet-create',
    table: 'timesheetEntries',
    status: 201,
    body: newTimesheetEntrySchema,
    audit: 'timesheetEntry.create',
    handler: createEntry,
    present,
  },
  {
    method: 'GET',
    url: '/timesheet-entries/:id',
    summary: 'Read a manual entry',
    permission: ANY_STAFF,
    table: 'timesheetEntries',
    present,
  },
  {
    method: 'PATCH',
    url: '/timesheet-entries/:id',
    summary: 'Change a manual entry',
    permission: 'timesheet-create',
    table: 'timesheetEntries',
    body: timesheetEntryPatchSchema,
    audit: 'timesheetEntry.update',
    handler: updateEntry,
    present,
  },
  {
    method: 'DELETE',
    url: '/timesheet-entries/:id',
    summary: 'Delete a manual entry',
    permission: 'timesheet-create',
    table: 'timesheetEntries',
    audit: 'timesheetEntry.delete',
    handler: deleteEntry,
  },
];
