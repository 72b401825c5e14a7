import { createSignatureSchema } from '../../../rules/schemas/workflows.js';
import { isPendingSigner } from '../../../rules/workflows.js';
import { ConflictError, FieldError, NotFoundError } from '../../http/errors.js';
import { parseInput } from '../../http/requestInput.js';
import { saveWithFiles } from '../documents/files.js';
import { normalizeSignature } from '../forms/signatureImage.js';
import { queueMail } from '../mail/sendMail.js';
import { completeWorkflow, downloadSignedPdf } from './completion.js';
import { describeState } from './linkAccess.js';
import { askSigners } from './sending.js';
import { buildSignerContent, fillSignerContent } from './signerContent.js';
import { lockSigning } from './signers.js';
import { auditWorkflow } from './workflowType.js';

const describePage = ({ locale, organization }, signer, state) => ({
  ...describeState(locale.translate, state),
  organizationName: organization.name,
  signerName: signer.name,
});

/** Records the first opening. The link stays usable. */
export async function openLink(context, signing) {
  const { workflow, signer, link } = signing;
  if (!isPendingSigner(signer)) {
    return describePage(
      context,
      signer,
      link.kind === 'copy' ? 'copy' : signer.status,
    );
  }
  if (signer.status === 'sent') {
    await context.orgStore.signers.update(signer.id, {
      status: 'opened',
      openedAt: context.now,
    });
    await auditWorkflow(context, workflow, 'signing.open', signer);
  }
  return {
    ...describePage(context, signer, 'open'),
    form: buildSignerContent(context.locale, signing),
  };
}

/** A field that `body.values` omits keeps the value that the signer was shown. */
async function parseSignature({ body, locale }, content) {
  const fields = content.fields.filter(field => field.isEditable);
  const shownValues = Object.fromEntries(
    fields.map(({ key, value }) => [key, value]),
  );
  const isTyped = !body.image && body.typedName !== undefined;
  const { values, typedName, image } = parseInput(
    createSignatureSchema(fields, { isTyped }),
    { ...body, values: { ...shownValues, ...body.values } },
    locale.translate,
  );
  if (isTyped && !/\p{Letter}/u.test(typedName)) {
    throw new FieldError('typedName', 'signature_empty');
  }
  return {
    values,
    typedName,
    imageBytes: image && (await normalizeSignature(image, 'image')),
  };
}

async function advanceWorkflow(context, signerId) {
  const signing = await lockSigning(context, signerId);
  const nextSigner = signing.signers.find(signer => signer.status !== 'signed');
  if (!nextSigner) {
    await completeWorkflow(context, signing);
  } else if (nextSigner.status === 'waiting') {
    await askSigners(context, [nextSigner]);
  }
}

async function saveSignature(context, signing) {
  const { runtime, orgStore, locale, request, now } = context;
  const { workflow, signer, link } = signing;
  const content = buildSignerContent(locale, signing);
  const { values, typedName, imageBytes } = await parseSignature(
    context,
    content,
  );
  const filledContent = fillSignerContent(locale, content, {
    signerName: signer.name,
    values,
  });
  await saveWithFiles(
    runtime,
    orgStore.orgId,
    { imagePath: imageBytes },
    async paths => {
      await orgStore.signers.update(signer.id, {
        ...paths,
        status: 'signed',
        signedAt: now,
        method: link.kind,
        ipAddress: request.ip,
        language: locale.translate.lng,
        signedContent: { ...filledContent, typedName },
      });
      await auditWorkflow(context, workflow, 'signing.sign', signer);
      await advanceWorkflow(context, signer.id);
    },
  );
}

/** Signing again changes nothing. */
export async function signForm(context, signing) {
  const { signer } = signing;
  if (signer.status === 'declined') {
    throw new ConflictError('already_answered');
  }
  if (isPendingSigner(signer)) {
    await saveSignature(context, signing);
  }
  return describePage(context, signer, 'signed');
}

export async function declineForm(context, { workflow, signer }) {
  const {
    orgStore,
    body: { reason },
    now,
  } = context;
  if (signer.status === 'signed') {
    throw new ConflictError('already_answered');
  }
  if (isPendingSigner(signer)) {
    await orgStore.signers.update(signer.id, {
      status: 'declined',
      declinedAt: now,
      declineReason: reason,
    });
    // The history keeps the refusal after the signer has been asked again.
    await orgStore.workflows.update(workflow.id, {
      history: [
        ...workflow.history,
        { at: now, action: 'decline', staffName: signer.name, reason },
      ],
    });
    await auditWorkflow(context, workflow, 'signing.decline', signer);
    await queueMail(context, 'signatureDeclined', {
      staffId: workflow.authorId,
      workflowId: workflow.id,
    });
  }
  return describePage(context, signer, 'declined');
}

export async function downloadCopy(context, { workflow, signer, link }) {
  if (link.kind !== 'copy') {
    throw new NotFoundError();
  }
  await auditWorkflow(context, workflow, 'signing.download', signer);
  return downloadSignedPdf(context, workflow, signer.signedContent.title);
}
