const PAGE_SIZE = 500;

/**
 * Yields every record of a list, one page in memory at a time.
 * `listPage({ cursor, limit })` resolves to `{ items, nextCursor }`.
 */
export async function* readPages(listPage) {
  let cursor;
  do {
    const page = await listPage({ cursor, limit: PAGE_SIZE });
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

/** Reads in pages, so that decrypting many rows doesn't stall other requests. */
export async function findAllInPages(repository, options) {
  const records = [];
  const listPage = page => repository.list({ ...options, ...page });
  for await (const record of readPages(listPage)) {
    records.push(record);
  }
  return records;
}
