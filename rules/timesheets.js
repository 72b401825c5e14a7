import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { createDaySplitter, fromEpochMinute, toSpan } from './daySpans.js';

const OVERTIME_THRESHOLD_MINUTES = 40 * 60;

export const manualEntryKinds = ['travel', 'training', 'leave', 'other'];

export const timesheetTransitions = {
  submit: { from: ['open', 'rejected'], to: 'submitted' },
  approve: { from: ['submitted'], to: 'approved' },
  reject: { from: ['submitted'], to: 'rejected' },
};

export const isEditableSheet = sheet =>
  timesheetTransitions.submit.from.includes(sheet.status);

/** An approver submits for someone who has left, so that their hours are paid. */
export const canSubmitSheet = (user, sheet) =>
  sheet.staffId === user.id || !sheet.staffActive;

/** A manual entry's `serviceCode` names its kind. Any other code is `other`. */
export function getEntryKind({ source, shiftId, serviceCode }) {
  if (source === 'shift') {
    return shiftId === null ? 'group' : 'shift';
  }
  const kind = serviceCode.toLowerCase();
  return manualEntryKinds.includes(kind) ? kind : 'other';
}

/** A staff time on a group's roster counts as a shift does, and has no client. */
const describeOrigin = ({ id, clientId, isStaffTime }) =>
  isStaffTime
    ? { shiftId: null, clientId: null, staffTimeId: id }
    : { shiftId: id, clientId };

/** After a change of time zone, a sheet's first or last hours have another date. */
const clampToWeek = (date, { weekStart, weekEnd }) =>
  min([max([date, weekStart]), weekEnd]);

/**
 * Returns an entry for each of one worker's ended `shifts` on each date of the
 * week. Time that an earlier entry has counted goes in `sharedMinutes`, so the
 * entries' `minutes` add up to the union of the shifts.
 */
export function buildShiftEntries(shifts, sheet, timeZone) {
  const splitByDay = createDaySplitter(timeZone);
  const week = toSpan(sheet.startsAt, sheet.endsAt);
  const entries = [];
  let countedUntil = week.startMinute;
  for (const shift of sortBy(shifts, 'effectiveStart', 'id')) {
    const span = toSpan(shift.effectiveStart, shift.effectiveEnd);
    const parts = splitByDay({
      startMinute: Math.max(span.startMinute, week.startMinute),
      endMinute: Math.min(span.endMinute, week.endMinute),
    });
    for (const { date, startMinute, endMinute, minutes } of parts) {
      const sharedMinutes = Math.max(
        0,
        Math.min(countedUntil, endMinute) - startMinute,
      );
      countedUntil = Math.max(countedUntil, endMinute);
      entries.push({
        id: `${shift.id}:${date}`,
        source: 'shift',
        ...describeOrigin(shift),
        staffId: shift.staffId,
        serviceCode: shift.serviceCode,
        serviceName: shift.serviceName,
        date: clampToWeek(date, sheet),
        start: fromEpochMinute(startMinute),
        end: fromEpochMinute(endMinute),
        minutes: minutes - sharedMinutes,
        sharedMinutes,
      });
    }
  }
  return entries;
}

/** Leave is paid, but isn't work, so it doesn't count toward overtime. */
function splitWeekMinutes(entries) {
  const leaveEntries = entries.filter(entry => getEntryKind(entry) === 'leave');
  const leaveMinutes = sumBy(leaveEntries, 'minutes');
  const workedMinutes = sumBy(entries, 'minutes') - leaveMinutes;
  const regularMinutes = Math.min(workedMinutes, OVERTIME_THRESHOLD_MINUTES);
  const overtimeMinutes = workedMinutes - regularMinutes;
  return { regularMinutes, overtimeMinutes, leaveMinutes };
}

/** `adjustments` keep the overtime split of the week in which they were worked. */
export function getSheetTotals(entries, adjustments) {
  const week = splitWeekMinutes(entries);
  const regularMinutes = sumBy([week, ...adjustments], 'regularMinutes');
  const overtimeMinutes = sumBy([week, ...adjustments], 'overtimeMinutes');
  return {
    regularMinutes,
    overtimeMinutes,
    leaveMinutes: week.leaveMinutes,
    totalMinutes: regularMinutes + overtimeMinutes + week.leaveMinutes,
  };
}

/**
 * Returns the `{ regularMinutes, overtimeMinutes }` still owed for a week whose
 * work is `actualEntries`, or null if there are none. Its own sheet pays
 * `sheetEntries`, and submitted sheets pay `settledAdjustments` for it.
 */
export function getOwedAdjustment({
  actualEntries,
  sheetEntries,
  settledAdjustments,
}) {
  const actual = splitWeekMinutes(actualEntries);
  const paid = getSheetTotals(sheetEntries, settledAdjustments);
  const regularMinutes = actual.regularMinutes - paid.regularMinutes;
  const overtimeMinutes = actual.overtimeMinutes - paid.overtimeMinutes;
  return regularMinutes === 0 && overtimeMinutes === 0
    ? null
    : { regularMinutes, overtimeMinutes };
}

/** Returns hours to two decimals, as payroll imports take them. */
export const toDecimalHours = minutes => Math.round((minutes * 100) / 60) / 100;
