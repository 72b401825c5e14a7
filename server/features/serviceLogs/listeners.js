import { deriveLogFields } from '../../../rules/serviceLogFields.js';
import { ConflictError } from '../../http/errors.js';
import { linkLogToShift } from './logs.js';

async function requireEndedShift({ orgStore }, log) {
  const shift = await orgStore.shifts.get(log.shiftId, {
    fields: ['effectiveEnd'],
  });
  if (!shift.effectiveEnd) {
    throw new ConflictError('shift_not_ended');
  }
}

export const serviceLogListeners = {
  'shift.changed': async ({ orgStore }, { shift }) => {
    if (shift.logId) {
      const changes = deriveLogFields(shift);
      await orgStore.serviceLogs.updateWhere({ id: shift.logId }, changes);
    }
  },
  'serviceLog.transitioning': async (context, { record, action }) => {
    if (action === 'submit') {
      await requireEndedShift(context, record);
    }
  },
  'serviceLog.transitioned': (context, { record }) =>
    linkLogToShift(context, record.shiftId, record.voidedAt ? null : record),
  'serviceLog.deleting': (context, { record }) =>
    linkLogToShift(context, record.shiftId, null),
};
