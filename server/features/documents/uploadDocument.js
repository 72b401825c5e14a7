import { fileTypeFromBuffer } from 'file-type';
import PQueue from 'p-queue';
import { limits } from '../../../rules/limits.js';
import { hasPermission } from '../../../rules/permissions.js';
import { uploadFieldsSchema } from '../../../rules/schemas/documents.js';
import { ConflictError, ForbiddenError, HttpError } from '../../http/errors.js';
import { parseInput } from '../../http/requestInput.js';
import { insertDocument } from './addDocument.js';
import { runExtractionTask } from './extraction/processPool.js';
import { isSupportedType, PDF_TYPE } from './fileTypes.js';
import { readUpload } from './readUpload.js';
import { transactWithFiles } from './transactWithFiles.js';

const inspectionQueue = new PQueue({ concurrency: 2 });

const runInspection = (name, input) =>
  inspectionQueue.add(() => runExtractionTask(name, input));

const markUnreadable = textProblem => ({
  textStatus: 'unreadable',
  textProblem,
});

async function requireUploadCapacity({ orgStore }, clientId) {
  await orgStore.acquireLock(`documents:${clientId}`);
  const uploadCount = await orgStore.documents.count({
    clientId,
    source: 'upload',
    voidedAt: null,
  });
  if (uploadCount >= limits.documentsPerClient) {
    throw new ConflictError('too_many_documents', {
      limit: limits.documentsPerClient,
    });
  }
}

function requirePageLimit(pageCount) {
  if (pageCount > limits.documentPages) {
    throw new HttpError(413, 'too_many_pages', {
      params: { limit: limits.documentPages },
    });
  }
}

async function detectMimeType(bytes) {
  const { mime } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (!isSupportedType(mime)) {
    throw new HttpError(415, 'unsupported_document');
  }
  return mime;
}

async function inspectPdf(bytes) {
  const { pageCount, problem } = await runInspection('countPages', { bytes });
  requirePageLimit(pageCount);
  return problem ? markUnreadable(problem) : { pages: pageCount };
}

async function inspectImage(bytes, mimeType) {
  const { pageCount, pixelCount, rendition, problem } = await runInspection(
    'convertImage',
    { bytes, mimeType },
  );
  requirePageLimit(pageCount);
  if (pixelCount > limits.imagePixels) {
    throw new HttpError(413, 'too_many_pixels', {
      params: { megapixels: limits.imagePixels / 1e6 },
    });
  }
  if (problem === 'too_complex') {
    throw new HttpError(413, 'image_too_complex');
  }
  return problem ? markUnreadable(problem) : { pages: pageCount, rendition };
}

export async function uploadDocument(context) {
  const { request, transact, translate, actor, organization } = context;
  const clientId = context.record.id;
  await transact(each => requireUploadCapacity(each, clientId));
  const { bytes, fileName, fields } = await readUpload(request);
  const options = parseInput(uploadFieldsSchema, fields, translate);
  if (options.restricted && !hasPermission(actor, 'document-manage')) {
    throw new ForbiddenError();
  }
  const storedDocument =
    options.id &&
    (await transact(({ store }) =>
      store.documents.find({ id: options.id, clientId }),
    ));
  if (storedDocument) {
    return storedDocument;
  }
  const mimeType = await detectMimeType(bytes);
  const { rendition, ...inspection } = await (mimeType === PDF_TYPE
    ? inspectPdf(bytes)
    : inspectImage(bytes, mimeType));

  const contents = { storagePath: bytes, renditionPath: rendition };
  async function saveDocument(transactionContext, paths) {
    // The user may cancel after the last byte, while the file is inspected.
    if (request.socket.destroyed) {
      throw new HttpError(400, 'malformed_request');
    }
    await requireUploadCapacity(transactionContext, clientId);
    return insertDocument(transactionContext, {
      fileName,
      ...options,
      ...inspection,
      ...paths,
      clientId,
      source: 'upload',
      mimeType,
      sizeBytes: bytes.length,
      uploadedBy: actor.id,
    });
  }
  return transactWithFiles(context, organization.id, contents, saveDocument);
}
