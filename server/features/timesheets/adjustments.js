// Invariant: a week's own sheet, plus every adjustment for that week, pays
// exactly the regular and overtime minutes that were worked in it.
import partition from 'lodash/partition.js';
import { addDays } from '../../../rules/time.js';
import {
  getOwedAdjustment,
  isEditableSheet,
} from '../../../rules/timesheets.js';
import { readLiveShiftEntries, readSheetContent } from './sheetContent.js';
import { lockSheet, markStarted, startSheets } from './sheets.js';

/** `sheets` are one worker's, in date order. A week with no sheet yet is open. */
function lockFirstOpenSheet(context, sheets) {
  const [{ staffId, weekStart }] = sheets;
  let date = weekStart;
  for (const sheet of sheets) {
    if (sheet.weekStart > date) {
      break;
    }
    if (isEditableSheet(sheet)) {
      return sheet;
    }
    date = addDays(sheet.weekEnd, 1);
  }
  return lockSheet(context, staffId, date);
}

/** Restores the invariant for the week of `sheet`, changing no submitted sheet. */
export async function reconcileWeek(context, sheet) {
  const { timesheets, timesheetAdjustments } = context.orgStore;
  const sheets = await timesheets.findAll({
    where: { staffId: sheet.staffId, weekStart: { gte: sheet.weekStart } },
    fields: ['staffId', 'weekStart', 'weekEnd', 'status', 'started'],
    sort: 'weekStart',
    forUpdate: true,
  });
  const editableIds = sheets.filter(isEditableSheet).map(({ id }) => id);
  const [pendingAdjustments, settledAdjustments] = partition(
    await timesheetAdjustments.findAll({
      where: { workedTimesheetId: sheet.id },
    }),
    adjustment => editableIds.includes(adjustment.timesheetId),
  );
  await timesheetAdjustments.removeWhere({
    id: { in: pendingAdjustments.map(({ id }) => id) },
  });

  const content = await readSheetContent(context, sheet);
  const liveEntries = await readLiveShiftEntries(context, sheet);
  const owed = getOwedAdjustment({
    actualEntries: [...liveEntries, ...content.manualEntries],
    sheetEntries: [...content.shiftEntries, ...content.manualEntries],
    settledAdjustments,
  });
  if (owed) {
    const payingSheet = await lockFirstOpenSheet(context, sheets);
    await markStarted(context, payingSheet);
    await timesheetAdjustments.insert({
      ...owed,
      timesheetId: payingSheet.id,
      workedTimesheetId: sheet.id,
    });
  }
}

const listEndpoints = shift =>
  shift?.effectiveEnd ? [shift.effectiveStart, shift.effectiveEnd] : [];

/** Starts the sheets of an ended `shift`, and adjusts for those already submitted. */
export async function recordShiftHours(context, { shift, previous }) {
  const { staffId } = shift;
  await startSheets(context, staffId, shift.effectiveStart, shift.effectiveEnd);
  const instants = [shift, previous].flatMap(listEndpoints).sort();
  const affectedSheets = await context.orgStore.timesheets.findAll({
    where: {
      staffId,
      endsAt: { gt: instants[0] },
      startsAt: { lt: instants.at(-1) },
    },
    fields: ['staffId', 'weekStart', 'weekEnd', 'startsAt', 'endsAt', 'status'],
    sort: 'weekStart',
    forUpdate: true,
  });
  for (const sheet of affectedSheets) {
    if (!isEditableSheet(sheet)) {
      await reconcileWeek(context, sheet);
    }
  }
}
