import { ConflictError } from '../../http/errors.js';
import { createActionRoute } from '../review/routes.js';
import { serviceLogType } from '../serviceLogs/recordType.js';
import { queueTransfer, transferJob } from './transfer.js';

const resendRoute = createActionRoute(serviceLogType, 'resend', {
  summary: 'Repeat a rejected transfer unchanged',
  permission: 'record-review',
  handler(context) {
    const { record: log } = context;
    if (log.evvStatus !== 'rejected' || log.voidedAt) {
      throw new ConflictError('wrong_status');
    }
    return queueTransfer(context, log);
  },
});

export default {
  routes: [resendRoute],
  jobs: [transferJob],
  listeners: {
    'serviceLog.transitioned': async (context, { record, action }) => {
      if (action === 'approve') {
        await queueTransfer(context, record);
      }
    },
  },
};
