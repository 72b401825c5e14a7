import path from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { readEncryptedFile } from '../../store/encryptedFiles.js';
import { readPages } from '../../store/readPages.js';
import {
  extraFields,
  fileFields,
  filterFactories,
  listExportedTables,
  parentKeys,
} from './exportedTables.js';

// Each chunk costs the compressor a call to the thread pool.
const MIN_CHUNK_LENGTH = 64 * 1024;

async function listReadablePage(context, tableName, options) {
  const { store, orgStore } = context;
  if (!parentKeys[tableName]) {
    const where = await filterFactories[tableName]?.(context);
    return store[tableName].list({ ...options, where });
  }
  const { table, field } = parentKeys[tableName];
  const { items, nextCursor } = await orgStore[tableName].list({
    ...options,
    fields: [...options.fields, field],
  });
  const parents = await store[table].findAll({
    where: { id: { in: items.map(item => item[field]) } },
    fields: [],
  });
  const parentIds = new Set(parents.map(parent => parent.id));
  return {
    items: items.filter(item => parentIds.has(item[field])),
    nextCursor,
  };
}

const readRecords = ({ transact }, tableName, fields) =>
  readPages(page =>
    transact(context =>
      listReadablePage(context, tableName, { ...page, fields, sort: 'id' }),
    ),
  );

async function* readJsonLines(context, { name, defaultFields }, manifest) {
  const fields = [...defaultFields, ...(extraFields[name] ?? [])];
  let chunk = '';
  manifest.recordCounts[name] = 0;
  for await (const record of readRecords(context, name, fields)) {
    manifest.recordCounts[name] += 1;
    chunk += `${JSON.stringify(record)}\n`;
    if (chunk.length >= MIN_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Returns null for a missing or damaged file, which must not block the rest. */
const tryReadFile = ({ runtime, log }, storagePath) =>
  readEncryptedFile(runtime, storagePath).catch(error => {
    log.error({ err: error, storagePath }, 'file is unreadable');
    return null;
  });

/** A claim file is text, and has no signature. The server chose its `fileName`. */
async function findExtension({ fileName }, bytes) {
  const type = await fileTypeFromBuffer(bytes);
  return type ? `.${type.ext}` : path.extname(fileName);
}

async function* listFileEntries(context, { name, defaultFields }, manifest) {
  const field = fileFields[name];
  const records = readRecords(context, name, [...defaultFields, field]);
  for await (const record of records) {
    const bytes = record[field] && (await tryReadFile(context, record[field]));
    if (bytes) {
      const extension = await findExtension(record, bytes);
      manifest.fileCount += 1;
      yield {
        name: `files/${name}/${record.id}${extension}`,
        chunks: [bytes],
        compress: false,
      };
    } else if (record[field]) {
      manifest.unreadableFiles.push(`${name}/${record.id}`);
    }
  }
}

/**
 * Yields the entries for `createZipStream`, each when it is needed. `context` is
 * `{ runtime, log, transact }`, whose `transact` runs as the exporting admin.
 */
export async function* listArchiveEntries(context) {
  const manifest = {
    startedAt: context.runtime.parts.clock.now(),
    recordCounts: {},
    fileCount: 0,
    unreadableFiles: [],
  };
  for (const table of listExportedTables(context.runtime)) {
    yield {
      name: `records/${table.name}.jsonl`,
      chunks: readJsonLines(context, table, manifest),
    };
    if (fileFields[table.name]) {
      yield* listFileEntries(context, table, manifest);
    }
  }
  yield { name: 'manifest.json', chunks: [JSON.stringify(manifest, null, 2)] };
}
