import map from 'lodash/map.js';
import { hasUnconfirmedTimes } from '../../../rules/shiftReview.js';
import {
  buildShiftEntries,
  getSheetTotals,
  isEditableSheet,
} from '../../../rules/timesheets.js';
import { findByIds } from '../../store/findByIds.js';

export const presentManualEntry = entry => ({
  ...entry,
  source: 'manual',
  shiftId: null,
});

/** `approverId` is who approved the sheet, or else who is named to. */
export const addApproverId = sheet => ({
  ...sheet,
  approverId: sheet.approvedBy ?? sheet.reviewerId,
});

/** Returns the entries for the week's shifts and staff times as they are now. */
export async function readLiveShiftEntries({ orgStore, organization }, sheet) {
  const where = {
    staffId: sheet.staffId,
    effectiveEnd: { gt: sheet.startsAt },
    effectiveStart: { lt: sheet.endsAt },
  };
  const fields = [
    'staffId',
    'serviceCode',
    'serviceName',
    'effectiveStart',
    'effectiveEnd',
  ];
  const shifts = await orgStore.shifts.findAll({
    where,
    fields: [...fields, 'clientId'],
  });
  const staffTimes = await orgStore.staffTimes.findAll({ where, fields });
  return buildShiftEntries(
    [...shifts, ...staffTimes.map(each => ({ ...each, isStaffTime: true }))],
    sheet,
    organization.timezone,
  );
}

async function readSubmittedShiftEntries({ orgStore }, sheet) {
  const fields = ['shiftEntries'];
  return (await orgStore.timesheets.get(sheet.id, { fields })).shiftEntries;
}

/** Returns what `sheet` pays: live while it is editable, and then as submitted. */
export async function readSheetContent(context, sheet) {
  const { orgStore } = context;
  const shiftEntries = isEditableSheet(sheet)
    ? await readLiveShiftEntries(context, sheet)
    : await readSubmittedShiftEntries(context, sheet);
  const manualRows = await orgStore.timesheetEntries.findAll({
    where: {
      staffId: sheet.staffId,
      date: { gte: sheet.weekStart, lte: sheet.weekEnd },
    },
    sort: 'createdAt',
  });
  const manualEntries = manualRows.map(presentManualEntry);
  const adjustments = await orgStore.timesheetAdjustments.findAll({
    where: { timesheetId: sheet.id },
    sort: 'createdAt',
  });
  return {
    shiftEntries,
    manualEntries,
    adjustments,
    totals: getSheetTotals([...shiftEntries, ...manualEntries], adjustments),
  };
}

/** A client outside the caller's caseload has neither a name nor an id. */
async function presentShiftEntries({ store, orgStore }, shiftEntries) {
  const shiftsById = await findByIds(
    orgStore.shifts,
    map(shiftEntries, 'shiftId'),
    ['manual', 'confirmedAt', 'hasPendingCorrection'],
  );
  const staffTimesById = await findByIds(
    orgStore.staffTimes,
    map(shiftEntries, 'staffTimeId'),
  );
  const clientsById = await findByIds(
    store.clients,
    map(shiftEntries, 'clientId'),
    ['displayName'],
  );
  return shiftEntries.map(entry => ({
    ...entry,
    clientId: clientsById[entry.clientId]?.id ?? null,
    clientName: clientsById[entry.clientId]?.displayName ?? null,
    staffTime: staffTimesById[entry.staffTimeId],
    unconfirmed:
      staffTimesById[entry.staffTimeId]?.unconfirmed ??
      hasUnconfirmedTimes(shiftsById[entry.shiftId]),
  }));
}

export async function presentSheet(context, sheet) {
  const { shiftEntries, manualEntries, adjustments, totals } =
    await readSheetContent(context, sheet);
  const presentedEntries = await presentShiftEntries(context, shiftEntries);
  return {
    ...addApproverId(sheet),
    ...totals,
    entries: [...presentedEntries, ...manualEntries],
    adjustments,
  };
}
