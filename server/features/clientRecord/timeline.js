import orderBy from 'lodash/orderBy.js';
import truncate from 'lodash/truncate.js';
import { encodeCursor } from '../../store/cursor.js';
import { reviewListFields } from '../review/columns.js';

const SORT_FIELD = 'serviceDate';
const EXCERPT_LENGTH = 140;

const sources = [
  {
    kind: 'serviceLog',
    table: 'serviceLogs',
    textField: 'narrative',
    fields: ['serviceName'],
  },
  { kind: 'caseNote', table: 'caseNotes', textField: 'body', fields: ['type'] },
  {
    kind: 'incident',
    table: 'incidents',
    textField: 'narrative',
    fields: ['type', 'severity'],
  },
];

const toExcerpt = text =>
  truncate(text.replace(/\s+/g, ' ').trim(), {
    length: EXCERPT_LENGTH,
    separator: ' ',
    omission: '…',
  });

async function listSource({ store, record: client, query }, source) {
  const { kind, table, textField, fields } = source;
  const { items, nextCursor } = await store[table].list({
    ...query,
    where: { clientId: client.id, submittedAt: { ne: null } },
    fields: [...reviewListFields, 'authorName', textField, ...fields],
    sort: SORT_FIELD,
    direction: 'desc',
  });
  return {
    hasMore: nextCursor !== null,
    items: items.map(({ [textField]: text, ...item }) => ({
      ...item,
      kind,
      excerpt: toExcerpt(text),
    })),
  };
}

/** Merges a page of each source. They share one order, so one cursor serves all. */
export async function listTimeline(context) {
  const { limit } = context.query;
  const pages = [];
  for (const source of sources) {
    pages.push(await listSource(context, source));
  }
  const merged = orderBy(
    pages.flatMap(page => page.items),
    [SORT_FIELD, 'id'],
    ['desc', 'desc'],
  );
  const items = merged.slice(0, limit);
  const hasMore = merged.length > limit || pages.some(page => page.hasMore);
  return {
    items,
    nextCursor: hasMore ? encodeCursor(items.at(-1), SORT_FIELD) : null,
  };
}
