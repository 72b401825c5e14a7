import { sendMailJob } from './sendMail.js';
import { mailsTable } from './tables.js';

export default { tables: [mailsTable], jobs: [sendMailJob] };
