import pick from 'lodash/pick.js';
import { ConflictError } from '../../http/errors.js';
import { FileResponse } from '../../http/FileResponse.js';
import { readEncryptedFile } from '../../store/encryptedFiles.js';
import { hashText } from '../auth/linkTokens.js';
import { addGeneratedDocument } from '../documents/addDocument.js';
import { readAsPdf } from '../documents/files.js';
import { PDF_TYPE, toSafeFileName } from '../documents/fileTypes.js';
import { encodePngUrl } from '../forms/signatureImage.js';
import { mailSigners } from './mail.js';
import { createSignedPdf } from './signedPdf.js';
import { auditWorkflow } from './workflowType.js';

const readSignature = async (runtime, signer) => ({
  ...pick(
    signer,
    'name',
    'email',
    'language',
    'method',
    'ipAddress',
    'openedAt',
    'signedAt',
  ),
  hostName: signer.method === 'in_person' ? signer.hostName : null,
  content: signer.signedContent,
  image:
    signer.imagePath &&
    encodePngUrl(await readEncryptedFile(runtime, signer.imagePath)),
});

/** Makes and files the PDF. It runs once, under the last signature's lock on `workflow`. */
export async function completeWorkflow(context, { workflow, signers }) {
  const { orgStore, runtime, now } = context;
  const signatures = await Promise.all(
    signers.map(signer => readSignature(runtime, signer)),
  );
  const contentJson = JSON.stringify({ workflowId: workflow.id, signatures });
  const contentHash = hashText(contentJson);
  const document = await addGeneratedDocument(context, {
    clientId: workflow.clientId,
    fileName: workflow.name,
    uploadedBy: workflow.authorId,
    bytes: await createSignedPdf(context, {
      workflow,
      signatures,
      contentJson,
      contentHash,
    }),
  });
  await orgStore.workflows.update(workflow.id, {
    status: 'completed',
    completedAt: now,
    documentId: document.id,
    contentHash,
  });
  if (workflow.renewsId) {
    await orgStore.workflows.update(workflow.renewsId, { renewedAt: now });
  }
  await mailSigners(context, 'signedCopy', signers);
  await auditWorkflow(context, workflow, 'workflow.complete');
}

export async function downloadSignedPdf(
  { orgStore, runtime },
  { documentId },
  title,
) {
  if (!documentId) {
    throw new ConflictError('not_signed_yet');
  }
  return new FileResponse({
    fileName: toSafeFileName(title, PDF_TYPE),
    contentType: PDF_TYPE,
    body: await readAsPdf(runtime, await orgStore.documents.get(documentId)),
  });
}
