import { canEditDraft } from '../../../rules/recordAccess';

export const isEditableDraft = (user, record, { reviewPermission }) =>
  record.status === 'draft' &&
  !record.voidedAt &&
  canEditDraft(user, record, reviewPermission);
