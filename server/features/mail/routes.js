import { pageQuerySchema } from '../../../rules/schemas/common.js';
import { ConflictError } from '../../http/errors.js';
import { sendMailJob } from './sendMail.js';

const hasFailed = { status: 'failed' };

function setFailedMailStatus({ store, record }, status) {
  if (record.status !== 'failed') {
    throw new ConflictError('mail_not_failed');
  }
  return store.mails.update(record.id, { status });
}

async function retryMail(context) {
  const mail = await setFailedMailStatus(context, 'queued');
  await context.enqueueJob(sendMailJob.name, { mailId: mail.id });
  return mail;
}

export const failedMailsCounter = {
  permission: 'staff-manage',
  count: ({ store }) => store.mails.count(hasFailed),
};

export const mailRoutes = [
  {
    method: 'GET',
    url: '/mails/failed',
    summary: 'List the mail that the mail server has not accepted',
    permission: 'staff-manage',
    query: pageQuerySchema.omit({ q: true }),
    handler: ({ store, query }) =>
      store.mails.list({ ...query, where: hasFailed, direction: 'desc' }),
  },
  {
    method: 'POST',
    url: '/mails/:id/retry',
    summary: 'Send a failed mail again',
    permission: 'staff-manage',
    table: 'mails',
    audit: 'mail.retry',
    handler: retryMail,
  },
  {
    method: 'POST',
    url: '/mails/:id/cancel',
    summary: 'Stop trying to send a failed mail',
    permission: 'staff-manage',
    table: 'mails',
    audit: 'mail.cancel',
    handler: context => setFailedMailStatus(context, 'cancelled'),
  },
];
