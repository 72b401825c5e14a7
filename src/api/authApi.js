import { createMutationHook, createQueryHook } from './createHooks';

export const useSignIn = createMutationHook(
  'signIn',
  data => ({ method: 'POST', url: '/auth/login', data }),
  { isPublic: true },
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

export const useAcceptInvitation = createMutationHook(
  'acceptInvitation',
  data => ({ method: 'POST', url: '/auth/accept-invite', data }),
  { isPublic: true },
);
