import { composeInvitationMail } from './invitations.js';
import { composePasswordResetMail } from './passwordChanges.js';
import { authRoutes } from './routes.js';
import { composeSignInCodeMail } from './signInCodes.js';
import { authTables } from './tables.js';

export default {
  tables: authTables,
  routes: authRoutes,
  mailTemplates: {
    invitation: composeInvitationMail,
    passwordReset: composePasswordResetMail,
    signInCode: composeSignInCodeMail,
  },
};
