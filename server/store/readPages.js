const PAGE_SIZE = 500;

/**
 * Yields the items of each page of a list, one page in memory at a time.
 * `listPage({ cursor, limit })` resolves to `{ items, nextCursor }`.
 */
export async function* readBatches(listPage, limit = PAGE_SIZE) {
  let cursor;
  do {
    const page = await listPage({ cursor, limit });
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

/** Like `readBatches`, one record at a time. */
export async function* readPages(listPage) {
  for await (const records of readBatches(listPage)) {
    yield* records;
  }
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
