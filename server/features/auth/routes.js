import { ANY_USER, PUBLIC } from '../../../rules/permissions.js';
import {
  organizationChoiceSchema,
  passwordChangeSchema,
  passwordCheckSchema,
  passwordLinkSchema,
  refreshSchema,
  resetRequestSchema,
  signInCodeSchema,
  signInSchema,
} from '../../../rules/schemas/auth.js';
import { ownProfilePatchSchema } from '../../../rules/schemas/staff.js';
import { acceptInvitation, describeInvitation } from './invitations.js';
import { readOwnProfile } from './memberships.js';
import {
  changePassword,
  confirmPassword,
  requestPasswordReset,
  resetPassword,
} from './passwordChanges.js';
import { endSession, refreshSession } from './sessions.js';
import { selectOrganization, signIn } from './signIn.js';
import { verifySignInCode } from './signInCodes.js';

export const authRoutes = [
  {
    method: 'POST',
    url: '/auth/login',
    summary: "Sign in to the account's first organization",
    permission: PUBLIC,
    body: signInSchema,
    handler: signIn,
  },
  {
    method: 'POST',
    url: '/auth/verify-code',
    summary: 'Finish a sign-in whose reply had `codeRequired`',
    permission: PUBLIC,
    body: signInCodeSchema,
    handler: verifySignInCode,
  },
  {
    method: 'POST',
    url: '/auth/select-org',
    summary: "Open a session in another of the account's organizations",
    permission: ANY_USER,
    body: organizationChoiceSchema,
    audit: false,
    handler: selectOrganization,
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    permission: PUBLIC,
    body: refreshSchema,
    handler: refreshSession,
  },
  {
    method: 'POST',
    url: '/auth/logout',
    summary: 'End the session of the refresh token, or of the access token',
    permission: PUBLIC,
    body: refreshSchema.partial(),
    handler: endSession,
  },
  {
    method: 'GET',
    url: '/auth/invitations/:token',
    summary: 'Tell whom an invitation is for',
    permission: PUBLIC,
    handler: describeInvitation,
  },
  {
    method: 'POST',
    url: '/auth/accept-invite',
    summary: 'Accept an invitation and sign in',
    permission: PUBLIC,
    body: passwordLinkSchema,
    handler: acceptInvitation,
  },
  {
    method: 'POST',
    url: '/auth/forgot-password',
    summary: 'Mail a reset link, if the address has an account',
    permission: PUBLIC,
    body: resetRequestSchema,
    handler: requestPasswordReset,
  },
  {
    method: 'POST',
    url: '/auth/reset-password',
    summary: "Set a password from a reset link, and end the account's sessions",
    permission: PUBLIC,
    body: passwordLinkSchema,
    handler: resetPassword,
  },
  {
    method: 'POST',
    url: '/auth/change-password',
    summary: "Change the caller's password, and end their other sessions",
    permission: ANY_USER,
    body: passwordChangeSchema,
    transaction: false,
    audit: 'auth.changePassword',
    handler: changePassword,
  },
  {
    method: 'POST',
    url: '/auth/verify-password',
    summary: "Check the caller's password, to unlock a device",
    permission: ANY_USER,
    body: passwordCheckSchema,
    transaction: false,
    audit: false,
    receipt: false,
    handler: confirmPassword,
  },
  {
    method: 'GET',
    url: '/me',
    summary: "Read the caller's profile, live permissions and organizations",
    permission: ANY_USER,
    isReadOnly: false,
    handler: readOwnProfile,
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: "Change the caller's language",
    permission: ANY_USER,
    body: ownProfilePatchSchema,
    audit: 'staff.update',
    handler: ({ orgStore, actor, body }) =>
      orgStore.staff.update(actor.id, body),
    present: readOwnProfile,
  },
];
