import { createPagedQueryHook, createQueryHook } from './createHooks';
import {
  createActionHook,
  createListHook,
  createPatchHook,
  createPostHook,
  createRecordHook,
} from './createRestHooks';

export const useMemberQuery = createRecordHook('staffMember', '/staff');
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

export const useClientRosterPages = createListHook(
  'clientRoster',
  '/clients/roster',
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

export const useOrganizationQuery = createQueryHook(
  'organizationSettings',
  () => ({ url: '/organization' }),
);
export const useSetupQuery = createQueryHook('setupProgress', () => ({
  url: '/organization/setup',
}));

export const useAuditPages = createListHook('auditEntries', '/audit');
export const useAuditActionPages = createListHook(
  'auditActions',
  '/audit/actions',
);

export const useFailedMailPages = createPagedQueryHook('failedMails', () => ({
  url: '/mails/failed',
}));
export const useRetryMail = createActionHook('retryMail', '/mails', 'retry');
export const useCancelMail = createActionHook('cancelMail', '/mails', 'cancel');
