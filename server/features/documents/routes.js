import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  pageQuerySchema,
  reasonBodySchema,
} from '../../../rules/schemas/common.js';
import {
  documentPatchSchema,
  documentQuerySchema,
} from '../../../rules/schemas/documents.js';
import { matchesSearch } from '../../../rules/searchText.js';
import { ConflictError } from '../../http/errors.js';
import { FileResponse } from '../../http/FileResponse.js';
import { extractChanges } from '../../http/patch.js';
import { readEncryptedFile } from '../../store/encryptedFiles.js';
import { readAsPdf } from './files.js';
import { PDF_TYPE, toSafeFileName } from './fileTypes.js';
import { uploadDocument } from './uploadDocument.js';

const PAGE_SEPARATOR = '\n\f';

// File names are encrypted, so they are matched here and not by the database.
async function createNameFilter(store, clientId, q) {
  const documents = await store.documents.findAll({
    where: { clientId },
    fields: ['fileName'],
  });
  const matches = documents.filter(each => matchesSearch(each.fileName, q));
  return { id: { in: matches.map(match => match.id) } };
}

const listDocuments = async ({ store, record: client, query }) =>
  store.documents.list({
    ...query,
    where: {
      clientId: client.id,
      ...(query.q && (await createNameFilter(store, client.id, query.q))),
    },
    sort: 'uploadedAt',
    direction: 'desc',
  });

async function readDocument({ orgStore, record: document, query }) {
  if (!query.includeText) {
    return document;
  }
  const pages = await orgStore.documentPages.findAll({
    where: { documentId: document.id },
    fields: ['text'],
    sort: 'page',
  });
  const extractedText = pages.map(page => page.text).join(PAGE_SEPARATOR);
  return { ...document, extractedText };
}

function requireNotVoided(document) {
  if (document.voidedAt) {
    throw new ConflictError('wrong_status');
  }
}

function updateDocument({ store, record: document, body }) {
  requireNotVoided(document);
  const { fileName, ...changes } = extractChanges(document, body);
  return store.documents.update(document.id, {
    ...changes,
    fileName: fileName && toSafeFileName(fileName, document.mimeType),
  });
}

function voidDocument({ store, record: document, body, actor, now }) {
  requireNotVoided(document);
  return store.documents.update(document.id, {
    voidedAt: now,
    voidedBy: actor.id,
    voidReason: body.reason,
  });
}

const downloadOriginal = async ({ runtime, record: document }) =>
  new FileResponse({
    fileName: document.fileName,
    contentType: document.mimeType,
    body: await readEncryptedFile(runtime, document.storagePath),
  });

async function downloadAsPdf({ runtime, record: document }) {
  if (document.mimeType !== PDF_TYPE && !document.renditionPath) {
    throw new ConflictError('image_damaged');
  }
  return new FileResponse({
    fileName: toSafeFileName(document.fileName, PDF_TYPE),
    contentType: PDF_TYPE,
    body: await readAsPdf(runtime, document),
  });
}

export const documentRoutes = [
  {
    method: 'POST',
    url: '/clients/:id/documents',
    summary: 'Upload a PDF or an image, as the multipart field "file"',
    permission: ['work-record', 'document-manage'],
    parentTable: 'clients',
    table: 'documents',
    status: 201,
    transaction: false,
    audit: 'document.upload',
    handler: uploadDocument,
  },
  {
    method: 'GET',
    url: '/clients/:id/documents',
    summary: "List and search a client's documents, newest first",
    permission: ANY_STAFF,
    parentTable: 'clients',
    query: pageQuerySchema,
    handler: listDocuments,
  },
  {
    method: 'GET',
    url: '/documents/:id',
    summary: 'Read a document, with a form feed between the pages of its text',
    permission: ANY_STAFF,
    table: 'documents',
    query: documentQuerySchema,
    audit: 'document.open',
    handler: readDocument,
  },
  {
    method: 'GET',
    url: '/documents/:id/file',
    summary: 'Download the file as it was uploaded',
    permission: ANY_STAFF,
    table: 'documents',
    audit: 'document.download',
    handler: downloadOriginal,
  },
  {
    method: 'GET',
    url: '/documents/:id/pdf',
    summary: 'Download a document as a PDF, with an image turned upright',
    permission: ANY_STAFF,
    table: 'documents',
    audit: 'document.download',
    handler: downloadAsPdf,
  },
  {
    method: 'PATCH',
    url: '/documents/:id',
    summary: 'Rename, date or restrict a document, or mark it as replaced',
    permission: 'document-manage',
    table: 'documents',
    body: documentPatchSchema,
    audit: 'document.update',
    handler: updateDocument,
  },
  {
    method: 'POST',
    url: '/documents/:id/void',
    summary: 'Void a misfiled document, with a reason',
    permission: 'document-manage',
    table: 'documents',
    body: reasonBodySchema,
    audit: 'document.void',
    handler: voidDocument,
  },
];
