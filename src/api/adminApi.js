import {
  createMutationHook,
  createPagedQueryHook,
  createQueryHook,
} from './createHooks';

const createPostHook = (name, url, options) =>
  createMutationHook(
    name,
    (data = {}) => ({ method: 'POST', url, data }),
    options,
  );

const createPatchHook = (name, path) =>
  createMutationHook(name, ({ id, ...data }) => ({
    method: 'PATCH',
    url: `${path}/${id}`,
    data,
  }));

const createActionHook = (name, path, action) =>
  createMutationHook(name, ({ id, ...data }) => ({
    method: 'POST',
    url: `${path}/${id}/${action}`,
    data,
  }));

export const useMemberQuery = createQueryHook('staffMember', id => ({
  url: `/staff/${id}`,
}));
export const useInviteAll = createPostHook('inviteAll', '/staff/invite-all');
export const useUpdateMember = createPatchHook('updateMember', '/staff');
export const useResendInvitation = createActionHook(
  'resendInvitation',
  '/staff',
  'invite',
);
export const useSignOutMember = createActionHook(
  'signOutMember',
  '/staff',
  'sign-out',
);

export const useRolesQuery = createQueryHook('roles', () => ({
  url: '/roles',
}));
export const useExceptionsQuery = createQueryHook(
  'permissionExceptions',
  () => ({ url: '/roles/exceptions' }),
);
export const useUpdateRole = createPatchHook('updateRole', '/roles');

export const useClientRosterPages = createPagedQueryHook(
  'clientRoster',
  params => ({ url: '/clients/roster', params }),
);
export const useFindDuplicates = createPostHook(
  'findDuplicateClients',
  '/clients/duplicates',
  { isReadOnly: true },
);
export const useDischargeClient = createActionHook(
  'dischargeClient',
  '/clients',
  'discharge',
);
export const useReadmitClient = createActionHook(
  'readmitClient',
  '/clients',
  'readmit',
);

export const useAssignCaseload = createPostHook(
  'assignCaseload',
  '/caseloads/assign',
);
export const useTransferCaseload = createPostHook(
  'transferCaseload',
  '/caseloads/transfer',
);
export const useUpdateCaseload = createPatchHook(
  'updateCaseload',
  '/caseloads',
);

export const useOrganizationQuery = createQueryHook(
  'organizationSettings',
  () => ({ url: '/organization' }),
);
export const useSetupQuery = createQueryHook('setupProgress', () => ({
  url: '/organization/setup',
}));

export const useAuditPages = createPagedQueryHook('auditEntries', params => ({
  url: '/audit',
  params,
}));
export const useAuditActionPages = createPagedQueryHook(
  'auditActions',
  params => ({ url: '/audit/actions', params }),
);

export const useFailedMailPages = createPagedQueryHook('failedMails', () => ({
  url: '/mails/failed',
}));
export const useRetryMail = createActionHook('retryMail', '/mails', 'retry');
export const useCancelMail = createActionHook('cancelMail', '/mails', 'cancel');
