import { failedMailsCounter, mailRoutes } from './routes.js';
import { sendMailJob } from './sendMail.js';
import { mailsTable } from './tables.js';

export default {
  tables: [mailsTable],
  routes: mailRoutes,
  jobs: [sendMailJob],
  counters: { failedMails: failedMailsCounter },
};
