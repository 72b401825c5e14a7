import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { fileTypeFromBuffer } from 'file-type';
import yazl from 'yazl';
import { readEncryptedFile } from '../../store/encryptedFiles.js';

const PAGE_SIZE = 500;

// These hold credentials and delivery state, not the organization's records.
const internalTables = ['sessions', 'linkTokens', 'receipts', 'mails'];

/** Yields the table's records as JSON Lines, a page at a time. */
async function* readRecordLines(runtime, orgId, actor, table) {
  // Reviewed records keep their scope, so a private draft stays private.
  const isReviewed =
    'submittedAt' in table.columns && 'authorId' in table.columns;
  let cursor;
  do {
    const page = await runtime.transact(orgId, ({ store }) =>
      (isReviewed ? store.scopeTo(actor) : store)[table.name].list({
        sort: 'id',
        cursor,
        limit: PAGE_SIZE,
      }),
    );
    yield Buffer.from(
      page.items.map(item => `${JSON.stringify(item)}\n`).join(''),
    );
    cursor = page.nextCursor;
  } while (cursor);
}

/** Yields the `{ name, content, compress }` of each entry when it is needed. */
async function* listEntries(runtime, orgId, actor) {
  for (const table of runtime.tables) {
    if (!table.global && !internalTables.includes(table.name)) {
      const content = readRecordLines(runtime, orgId, actor, table);
      yield { name: `records/${table.name}.jsonl`, content, compress: true };
    }
  }
  for (const storagePath of await runtime.parts.files.list(orgId)) {
    const content = await readEncryptedFile(runtime, storagePath);
    const extension = (await fileTypeFromBuffer(content))?.ext ?? 'bin';
    yield {
      name: `files/${storagePath}.${extension}`,
      content,
      compress: false,
    };
  }
}

async function writeEntries(archive, entries) {
  for await (const { name, content, compress } of entries) {
    const stream = Readable.from(content, { objectMode: false });
    archive.addReadStream(stream, name, { compress });
    await finished(stream);
  }
  archive.end();
}

/** Streams a ZIP of the organization, holding one page or file at a time. */
export function createArchiveStream(runtime, orgId, actor) {
  const archive = new yazl.ZipFile();
  writeEntries(archive, listEntries(runtime, orgId, actor)).catch(error =>
    archive.outputStream.destroy(error),
  );
  return archive.outputStream;
}
