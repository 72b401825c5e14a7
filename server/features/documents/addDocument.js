import { toLocalDate } from '../../../rules/time.js';
import { saveWithFiles } from './files.js';
import { PDF_TYPE, toSafeFileName } from './fileTypes.js';
import { queueTextExtraction } from './jobs.js';

export async function insertDocument(context, values) {
  const { orgStore, organization, now } = context;
  const document = await orgStore.documents.insert({
    ...values,
    fileName: toSafeFileName(values.fileName, values.mimeType),
    documentDate: toLocalDate(now, organization.timezone),
    uploadedAt: now,
  });
  if (document.textStatus === 'reading') {
    await queueTextExtraction(context, document.id);
  }
  return document;
}

/**
 * Adds a PDF that the server made to a client's documents, in the transaction
 * of `context`, which must have `organization`. It doesn't count toward the
 * upload limit. `values` are `clientId`, `fileName`, and optionally `uploadedBy` and
 * `restricted`.
 */
export const addGeneratedDocument = (context, { bytes, ...values }) =>
  saveWithFiles(
    context.runtime,
    context.orgStore.orgId,
    { storagePath: bytes },
    paths =>
      insertDocument(context, {
        ...values,
        ...paths,
        source: 'generated',
        mimeType: PDF_TYPE,
        sizeBytes: bytes.length,
      }),
  );
