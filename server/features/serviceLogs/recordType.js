import { serviceLogSubmissionSchema } from '../../../rules/schemas/serviceLogs.js';
import { approvalTransitions } from '../../../rules/statusTransitions.js';
import { ConflictError } from '../../http/errors.js';
import { presentShift } from '../shifts/activities.js';

/** A listener of `serviceLog.presenting` may add properties to `log`. */
async function presentServiceLog(context, record) {
  const shift = await context.orgStore.shifts.get(record.shiftId);
  const log = { ...record, shift: await presentShift(context, shift) };
  await context.emitEvent('serviceLog.presenting', { log });
  return log;
}

export const serviceLogType = {
  name: 'serviceLog',
  table: 'serviceLogs',
  path: '/service-logs',
  transitions: approvalTransitions,
  authorPermission: 'work-record',
  reviewPermission: 'record-review',
  submissionSchema: serviceLogSubmissionSchema,
  present: presentServiceLog,
  checkBulkApproval(log) {
    if (log.flagged) {
      throw new ConflictError('flagged_log');
    }
  },
};
