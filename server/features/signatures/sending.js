import { sendableWorkflowSchema } from '../../../rules/schemas/workflows.js';
import { awaitsMailedSignature, hasExpired } from '../../../rules/workflows.js';
import { ConflictError, FieldError, NotFoundError } from '../../http/errors.js';
import { parseInput } from '../../http/requestInput.js';
import { completeForm } from '../forms/forms.js';
import { readSendableWording } from '../forms/templates.js';
import { applyTransition } from '../review/transitions.js';
import { lockSendableForm } from './drafts.js';
import { createSignerToken, revokeSignerTokens } from './links.js';
import { mailSigners } from './mail.js';
import { findSigners, findSigningMembers } from './signers.js';
import { workflowType } from './workflowType.js';

const clearedAnswer = { openedAt: null, declinedAt: null, declineReason: null };

/** Gives `signers` their turn. */
export async function askSigners(context, signers) {
  await context.orgStore.signers.updateWhere(
    { id: { in: signers.map(({ id }) => id) } },
    { status: 'sent', sentAt: context.now },
  );
  await mailSigners(
    context,
    'signatureRequest',
    signers.filter(signer => !signer.inPerson),
  );
}

function requireUnexpired({ record: workflow, today }) {
  if (hasExpired(workflow, today)) {
    throw new FieldError('expiresOn', 'consent_expired');
  }
}

/** Completes the form if it is a draft, and freezes it with its wording. */
export async function sendWorkflow(context) {
  const { record: workflow, translate, now } = context;
  if (workflow.status !== 'draft') {
    throw new ConflictError('wrong_status');
  }
  const signers = await findSigners(context, workflow.id);
  parseInput(sendableWorkflowSchema, { ...workflow, signers }, translate);
  requireUnexpired(context);
  if (signers.some(signer => signer.userActive === false)) {
    throw new FieldError('signers', 'signer_not_member');
  }

  const form = await lockSendableForm(context, workflow.formInstanceId);
  if (form.status === 'draft') {
    await completeForm(context, form);
  }
  const frozenForm = {
    ...(await readSendableWording(context, form)),
    values: form.values,
    clientName: form.clientName,
  };
  await askSigners(context, workflow.inOrder ? signers.slice(0, 1) : signers);
  return applyTransition(context, workflowType, workflow, {
    action: 'send',
    changes: { submittedAt: now, frozenForm },
  });
}

/** Mails a further link to those whose turn it is. Their earlier links stay valid. */
export async function remindSigners(context) {
  const workflow = await applyTransition(
    context,
    workflowType,
    context.record,
    { action: 'remind' },
  );
  requireUnexpired(context);
  const signers = await findSigners(context, workflow.id);
  const recipients = signers.filter(awaitsMailedSignature);
  if (recipients.length === 0) {
    throw new ConflictError('nobody_to_remind');
  }
  await mailSigners(context, 'signatureReminder', recipients);
  return workflow;
}

export async function mailCopies(context) {
  const workflow = await applyTransition(
    context,
    workflowType,
    context.record,
    { action: 'mailCopies' },
  );
  await mailSigners(
    context,
    'signedCopy',
    await findSigners(context, workflow.id),
  );
  return workflow;
}

async function getChosenSigner(context) {
  const { orgStore, record: workflow, body } = context;
  const signer = await orgStore.signers.find({
    id: body.signerId,
    workflowId: workflow.id,
  });
  if (!signer) {
    throw new NotFoundError();
  }
  if (workflow.status !== 'sent' || signer.status === 'signed') {
    throw new ConflictError('wrong_status');
  }
  requireUnexpired(context);
  return signer;
}

/** Revokes the signer's links, and asks again at `body.email` if it is their turn. */
export async function resendToSigner(context) {
  const {
    orgStore,
    record: workflow,
    body: { email },
  } = context;
  const { id, status } = await getChosenSigner(context);
  const [member] = await findSigningMembers(context, [{ email }]);
  const signer = await orgStore.signers.update(id, {
    email,
    userId: member?.id ?? null,
    inPerson: false,
    ...clearedAnswer,
  });
  await revokeSignerTokens(context, id);
  if (status !== 'waiting') {
    await askSigners(context, [signer]);
  }
  return applyTransition(context, workflowType, workflow, {
    action: 'resend',
    reason: email,
  });
}

/**
 * Returns the `token` with which the signer signs on the caller's device. One who
 * declined is asked again.
 */
export async function startInPersonSigning(context) {
  const signer = await getChosenSigner(context);
  if (signer.status === 'waiting') {
    throw new ConflictError('not_signers_turn');
  }
  // One such token at a time, so that `hostId` is the holder of the live one.
  await revokeSignerTokens(context, signer.id, 'in_person');
  await context.orgStore.signers.update(signer.id, {
    hostId: context.actor.id,
    ...(signer.status === 'declined' && {
      ...clearedAnswer,
      status: 'sent',
      sentAt: context.now,
    }),
  });
  return { token: await createSignerToken(context, signer.id, 'in_person') };
}
