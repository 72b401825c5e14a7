import { addDays } from './time.js';

const DEFAULT_TERM_DAYS = 365;
const EXPIRY_NOTICE_DAYS = 30;

export const workflowTransitions = {
  send: { from: ['draft'], to: 'sent' },
  remind: { from: ['sent'], to: 'sent' },
  resend: { from: ['sent'], to: 'sent' },
  mailCopies: { from: ['completed'], to: 'completed' },
  void: { from: ['sent', 'completed'], to: 'voided' },
};

/** The statuses, and the two selections of workflows that need attention. */
export const workflowFilters = [
  'draft',
  'sent',
  'completed',
  'voided',
  'declined',
  'expiring',
];

/** The statuses of a signer who has been asked, and hasn't answered. */
export const pendingSignerStatuses = ['sent', 'opened'];

export const isPendingSigner = signer =>
  pendingSignerStatuses.includes(signer.status);

export const awaitsMailedSignature = signer =>
  isPendingSigner(signer) && !signer.inPerson;

/** The fields of a signer that the workflow builder edits. */
export const signerInputFields = [
  'userId',
  'name',
  'email',
  'language',
  'inPerson',
  'answersFields',
];

export const getDefaultExpiry = today => addDays(today, DEFAULT_TERM_DAYS);

/** Returns the expiry dates for which a consent needs attention on `today`. */
export const getExpiryWindow = today => ({
  from: addDays(today, -EXPIRY_NOTICE_DAYS),
  to: addDays(today, EXPIRY_NOTICE_DAYS),
});

/** A consent holds through the whole of its `expiresOn`. */
export const hasExpired = ({ expiresOn }, today) =>
  expiresOn !== null && expiresOn < today;

const signatureStatusesByPriority = [
  'declined',
  'pending',
  'signed',
  'expired',
  'voided',
];

function toSignatureStatus(workflow, today) {
  return {
    sent: workflow.isDeclined ? 'declined' : 'pending',
    completed: hasExpired(workflow, today) ? 'expired' : 'signed',
    voided: 'voided',
  }[workflow.status];
}

/** Returns one status for all the `workflows` of a form, or null if none was sent. */
export function getSignatureStatus(workflows, today) {
  const statuses = workflows.map(each => toSignatureStatus(each, today));
  return (
    signatureStatusesByPriority.find(each => statuses.includes(each)) ?? null
  );
}
