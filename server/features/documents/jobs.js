// Text layers and OCR have separate queues, so that a text PDF never waits for
// a scan. OCR takes one page a job, so that documents take turns.
import { readEncryptedFile } from '../../store/encryptedFiles.js';
import { runExtractionTask } from './extraction/processPool.js';
import { readAsPdf } from './files.js';
import { transactWithFiles } from './transactWithFiles.js';

const EXTRACT_JOB_NAME = 'extract-document-text';
const RECOGNIZE_JOB_NAME = 'recognize-document-page';

export const queueTextExtraction = (context, documentId) =>
  context.enqueueJob(EXTRACT_JOB_NAME, { documentId });

function summarizePages({ pending = 0, read = 0, failed = 0 }) {
  if (pending > 0) {
    return { textStatus: 'reading' };
  }
  if (failed > 0) {
    return read > 0
      ? { textStatus: 'ready', textProblem: 'partial' }
      : { textStatus: 'unreadable', textProblem: 'damaged' };
  }
  return { textStatus: 'ready', textProblem: read > 0 ? null : 'no_text' };
}

/** Derives the document's status from its pages, and queues the next OCR job. */
async function updateProgress({ store, enqueueJob }, documentId) {
  const groups = await store.documentPages.aggregate({
    where: { documentId },
    groupBy: ['status'],
  });
  const counts = Object.fromEntries(
    groups.map(({ status, count }) => [status, count]),
  );
  await store.documents.update(documentId, {
    ...summarizePages(counts),
    pendingPageCount: counts.pending ?? 0,
  });
  if (counts.pending) {
    await enqueueJob(RECOGNIZE_JOB_NAME, { documentId });
  }
}

async function saveExtraction(context, documentId, { pages, problem }) {
  const { store } = context;
  await store.documents.getForUpdate(documentId);
  if (await store.documentPages.count({ documentId })) {
    return;
  }
  if (problem) {
    const changes = { textStatus: 'unreadable', textProblem: problem };
    await store.documents.update(documentId, changes);
    return;
  }
  await store.documentPages.insertMany(
    pages.map((page, index) => ({ ...page, documentId, page: index + 1 })),
  );
  await store.documents.update(documentId, { pages: pages.length });
  await updateProgress(context, documentId);
}

async function extractText({ runtime, data: { documentId }, transact }) {
  const document = await transact(({ store }) =>
    store.documents.get(documentId),
  );
  const bytes = await readAsPdf(runtime, document);
  const result = await runExtractionTask('extractPages', { bytes });
  await transact(context => saveExtraction(context, documentId, result));
}

async function findPendingPage({ store }, documentId) {
  return {
    document: await store.documents.get(documentId),
    pendingPage: await store.documentPages.find(
      { documentId, status: 'pending' },
      { sort: 'page' },
    ),
  };
}

/** Returns a new rendition if OCR, now at `lastPage`, had to turn any page. */
async function createUprightRendition(
  { runtime, transact },
  document,
  lastPage,
) {
  const pages = await transact(({ store }) =>
    store.documentPages.findAll({
      where: { documentId: document.id },
      fields: ['rotation'],
      sort: 'page',
    }),
  );
  const rotations = pages.map(
    page => (page.id === lastPage.id ? lastPage : page).rotation,
  );
  if (!rotations.some(Boolean)) {
    return null;
  }
  const { rendition } = await runExtractionTask('convertImage', {
    bytes: await readEncryptedFile(runtime, document.storagePath),
    mimeType: document.mimeType,
    rotations,
  });
  return rendition;
}

async function runOcr(runtime, document, { id, page, text: layerText }) {
  const { text, rotation, problem } = await runExtractionTask('recognizePage', {
    bytes: await readAsPdf(runtime, document),
    pageNumber: page,
    layerText,
  });
  return problem
    ? { id, status: 'failed', rotation: 0 }
    : { id, status: text ? 'read' : 'empty', rotation, text };
}

async function recognizeNextPage(job) {
  const { runtime, orgId, data, transact } = job;
  const { document, pendingPage } = await transact(context =>
    findPendingPage(context, data.documentId),
  );
  if (!pendingPage) {
    return;
  }
  const page = await runOcr(runtime, document, pendingPage);
  const isLastImagePage =
    document.renditionPath && document.pendingPageCount === 1;
  const rendition =
    isLastImagePage && (await createUprightRendition(job, document, page));
  const contents = { renditionPath: rendition };
  await transactWithFiles(job, orgId, contents, async (context, paths) => {
    const { id, ...changes } = page;
    await context.store.documents.getForUpdate(document.id);
    await context.store.documents.update(document.id, paths);
    await context.store.documentPages.update(id, changes);
    await updateProgress(context, document.id);
  });
  if (rendition) {
    await runtime.parts.files.remove(document.renditionPath);
  }
}

export const extractTextJob = { name: EXTRACT_JOB_NAME, run: extractText };

export const recognizePageJob = {
  name: RECOGNIZE_JOB_NAME,
  run: recognizeNextPage,
};
