// A source is a document or a filled form: `{ id, type, title, date, isCurrent }`.
// A form also has its `signatureStatus`.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import { LRUCache } from 'lru-cache';
import {
  findCompletedForms,
  formTextFields,
  writeFormText,
} from '../filledForms.js';
import { splitIntoBatches } from '../model/batches.js';
import { buildIndex, estimateIndexBytes } from '../search/buildIndex.js';

const PAGES_PER_QUERY = 500;

// Access is checked before each use, since `findSources` reads the caller's store.
const indexCache = new LRUCache({
  maxSize: 48 * 2 ** 20,
  sizeCalculation: estimateIndexBytes,
});

/**
 * Callers choose ids, so one is unique only within its organization and table.
 * A document's text changes only while it is read, and a form's never.
 */
const getCacheKey = (orgId, { type, id, textStatus, pendingPageCount }) =>
  [orgId, type, id, textStatus, pendingPageCount].join();

async function findDocumentSources({ store }, clientId) {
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

/** Returns all of the client's sources that the caller may read, newest first. */
export async function findSources(context, clientId) {
  const forms = await findCompletedForms(context, {
    where: { clientId },
    fields: ['voidedAt'],
  });
  const sources = [
    ...(await findDocumentSources(context, clientId)),
    ...forms.map(form => ({ ...form, isCurrent: !form.voidedAt })),
  ];
  return orderBy(sources, 'date', 'desc');
}

/** Returns the pages of `sources`, as lists of `{ text }` by type and then by id. */
async function readSourcePages(context, sources) {
  const { orgStore } = context;
  const listIds = type =>
    sources.filter(source => source.type === type).map(source => source.id);
  const documentPages = await orgStore.documentPages.findAll({
    where: { documentId: { in: listIds('document') } },
    fields: ['documentId', 'text'],
    sort: 'page',
  });
  const forms = await orgStore.forms.findAll({
    where: { id: { in: listIds('form') } },
    fields: formTextFields,
  });
  const formPages = forms.map(form => ({
    formId: form.id,
    text: `${form.name}\n${writeFormText(context, form)}`,
  }));
  return {
    document: groupBy(documentPages, 'documentId'),
    form: groupBy(formPages, 'formId'),
  };
}

/** Yields `{ source, index }` for each of `sources`, holding a batch at a time. */
export async function* readIndexes(
  { transact, signal, organization },
  sources,
) {
  const getKey = source => getCacheKey(organization.id, source);
  for (const batch of splitIntoBatches(
    sources,
    source => source.pages ?? 1,
    PAGES_PER_QUERY,
  )) {
    signal.throwIfAborted();
    const indexes = new Map(
      batch.map(source => [source, indexCache.get(getKey(source))]),
    );
    const uncached = batch.filter(source => !indexes.get(source));
    const pagesByType =
      uncached.length > 0
        ? await transact(context => readSourcePages(context, uncached))
        : {};
    for (const source of batch) {
      let index = indexes.get(source);
      if (!index) {
        const pages = pagesByType[source.type][source.id] ?? [];
        index = buildIndex(pages.map(page => page.text));
        indexCache.set(getKey(source), index);
        await yieldToEventLoop();
      }
      yield { source, index };
    }
  }
}
