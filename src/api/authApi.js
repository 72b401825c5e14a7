import { createMutationHook, createQueryHook } from './createHooks';

const createPublicPostHook = (name, url) =>
  createMutationHook(name, data => ({ method: 'POST', url, data }), {
    isPublic: true,
  });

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

export const useChangePassword = createMutationHook(
  'changePassword',
  data => ({ method: 'POST', url: '/auth/change-password', data }),
  { isReadOnly: true },
);
