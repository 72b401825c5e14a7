import { composeInvitationMail } from './invitations.js';
import { authRoutes } from './routes.js';
import { authTables } from './tables.js';

export default {
  tables: authTables,
  routes: authRoutes,
  mailTemplates: { invitation: composeInvitationMail },
};
