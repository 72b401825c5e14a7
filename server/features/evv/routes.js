import { verifiedShareQuerySchema } from '../../../rules/schemas/evv.js';
import { exceptionQuerySchema } from '../../../rules/schemas/shiftReview.js';
import { ConflictError } from '../../http/errors.js';
import { createCaseloadFilter } from '../../store/scopes.js';
import { createActionRoute } from '../review/routes.js';
import { serviceLogType } from '../serviceLogs/recordType.js';
import { listExceptions } from './exceptions.js';
import { queueMatchingLogs, queueTransfer } from './queueTransfers.js';
import { readVerifiedShare } from './verifiedShare.js';

/** An approved log that is `not_sent` may need EVV since a setting has changed. */
async function resendLog(context) {
  const { store, record: log } = context;
  const isUnsent = log.evvStatus === 'not_sent' && log.status === 'approved';
  if (log.evvStatus !== 'rejected' && !isUnsent) {
    throw new ConflictError('wrong_status');
  }
  await queueTransfer(context, log.id);
  return store.serviceLogs.get(log.id);
}

export const evvRoutes = [
  createActionRoute(serviceLogType, 'resend', {
    summary: 'Repeat a rejected transfer unchanged',
    permission: 'record-review',
    handler: resendLog,
  }),
  {
    method: 'POST',
    url: '/evv/resend-rejected',
    summary: "Repeat every rejected transfer of the caller's clients",
    permission: 'record-review',
    audit: 'aggregator.resendRejected',
    handler: async context => ({
      queuedCount: await queueMatchingLogs(context, {
        ...createCaseloadFilter(context.actor),
        evvStatus: 'rejected',
      }),
    }),
  },
  {
    method: 'GET',
    url: '/evv/exceptions',
    summary: 'List the visits that need a manager, oldest first',
    permission: 'record-review',
    query: exceptionQuerySchema,
    handler: listExceptions,
  },
  {
    method: 'GET',
    url: '/evv/verified-share',
    summary: 'Count the visits with no manual edit, by month and staff member',
    permission: 'record-review',
    query: verifiedShareQuerySchema,
    handler: readVerifiedShare,
  },
];
