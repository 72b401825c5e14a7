// A source is a document or a filled form: `{ id, type, title, date, isCurrent }`.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import groupBy from 'lodash/groupBy.js';
import { LRUCache } from 'lru-cache';
import { splitIntoBatches } from '../model/batches.js';
import { buildIndex, estimateIndexBytes } from '../search/buildIndex.js';

const PAGES_PER_QUERY = 500;

// Access is checked before each use, since `findSources` reads the caller's store.
const indexCache = new LRUCache({
  maxSize: 48 * 2 ** 20,
  sizeCalculation: estimateIndexBytes,
});

/** A document's text changes only while its pages are read. */
const getCacheKey = ({ id, textStatus, pendingPageCount }) =>
  [id, textStatus, pendingPageCount].join();

/** Returns all of the client's sources that the caller may read, newest first. */
export async function findSources({ store }, clientId) {
  const documents = await store.documents.findAll({
    where: { clientId },
    sort: 'documentDate',
    direction: 'desc',
    fields: [
      'fileName',
      'documentDate',
      'pages',
      'pendingPageCount',
      'textStatus',
      'textProblem',
      'replaced',
      'voidedAt',
    ],
  });
  return documents.map(
    ({ fileName, documentDate, replaced, voidedAt, ...document }) => ({
      ...document,
      type: 'document',
      title: fileName,
      date: documentDate,
      isCurrent: !replaced && !voidedAt,
    }),
  );
}

async function readPagesByDocumentId(transact, documents) {
  if (documents.length === 0) {
    return {};
  }
  const pages = await transact(({ orgStore }) =>
    orgStore.documentPages.findAll({
      where: { documentId: { in: documents.map(document => document.id) } },
      fields: ['documentId', 'text'],
      sort: 'page',
    }),
  );
  return groupBy(pages, 'documentId');
}

/** Yields `{ source, index }` for each of `sources`, holding a batch at a time. */
export async function* readIndexes({ transact, signal }, sources) {
  for (const batch of splitIntoBatches(
    sources,
    source => source.pages ?? 1,
    PAGES_PER_QUERY,
  )) {
    signal.throwIfAborted();
    const indexes = new Map(
      batch.map(source => [source, indexCache.get(getCacheKey(source))]),
    );
    const pagesById = await readPagesByDocumentId(
      transact,
      batch.filter(source => !indexes.get(source)),
    );
    for (const source of batch) {
      let index = indexes.get(source);
      if (!index) {
        index = buildIndex((pagesById[source.id] ?? []).map(page => page.text));
        indexCache.set(getCacheKey(source), index);
        await yieldToEventLoop();
      }
      yield { source, index };
    }
  }
}
