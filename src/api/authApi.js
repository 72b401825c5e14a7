import { createMutationHook, createQueryHook } from './createHooks';
import { createPostHook } from './createRestHooks';

const createPublicPostHook = (name, url) =>
  createPostHook(name, url, { isPublic: true });

export const useSignIn = createPublicPostHook('signIn', '/auth/login');

export const useVerifySignInCode = createPublicPostHook(
  'verifySignInCode',
  '/auth/verify-code',
);

export const useSelectOrganization = createMutationHook(
  'selectOrganization',
  orgId => ({ method: 'POST', url: '/auth/select-org', data: { orgId } }),
  { isReadOnly: true },
);

export const useInvitationQuery = createQueryHook(
  'invitation',
  token => ({ url: `/auth/invitations/${encodeURIComponent(token)}` }),
  { isPublic: true },
);

export const useAcceptInvitation = createPublicPostHook(
  'acceptInvitation',
  '/auth/accept-invite',
);

export const useRequestPasswordReset = createPublicPostHook(
  'requestPasswordReset',
  '/auth/forgot-password',
);

export const useResetPassword = createPublicPostHook(
  'resetPassword',
  '/auth/reset-password',
);

export const useChangePassword = createPostHook(
  'changePassword',
  '/auth/change-password',
  { isReadOnly: true },
);
