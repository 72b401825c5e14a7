import {
  canSubmitSheet,
  timesheetTransitions,
} from '../../../rules/timesheets.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { applyTransition } from '../review/transitions.js';
import { findMembersWithPermission } from '../staff/members.js';
import { presentSheet, readSheetContent } from './sheetContent.js';

export const timesheetType = {
  name: 'timesheet',
  table: 'timesheets',
  path: '/timesheets',
  transitions: timesheetTransitions,
  reviewPermission: 'timesheet-approve',
  present: presentSheet,
};

async function hasOwnApprover(context, sheet) {
  const approvers = await findMembersWithPermission(
    context,
    timesheetType.reviewPermission,
  );
  return approvers.some(
    ({ id, role }) =>
      id !== sheet.staffId && (role === 'admin' || id === sheet.reviewerId),
  );
}

/** Stores the sheet's entries and totals, which no later shift can change. */
export async function submitSheet(context) {
  const { actor, record: sheet, today, now } = context;
  if (!canSubmitSheet(actor, sheet)) {
    throw new ForbiddenError();
  }
  if (sheet.weekStart > today) {
    throw new ConflictError('week_not_started');
  }
  const { shiftEntries, totals } = await readSheetContent(context, sheet);
  return applyTransition(context, timesheetType, sheet, {
    action: 'submit',
    changes: {
      ...totals,
      shiftEntries,
      started: true,
      submittedAt: now,
      returnReason: null,
      openToApprovers: !(await hasOwnApprover(context, sheet)),
    },
  });
}
