import { ANY_USER, PUBLIC } from '../../../rules/permissions.js';
import {
  organizationChoiceSchema,
  passwordLinkSchema,
  refreshSchema,
  signInSchema,
} from '../../../rules/schemas/auth.js';
import { ownProfilePatchSchema } from '../../../rules/schemas/staff.js';
import { acceptInvitation, describeInvitation } from './invitations.js';
import { readOwnProfile } from './memberships.js';
import { endSession, refreshSession } from './sessions.js';
import { selectOrganization, signIn } from './signIn.js';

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
    method: 'GET',
    url: '/me',
    summary: "Read the caller's profile, live permissions and organizations",
    permission: ANY_USER,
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
