import { PassThrough } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import yazl from 'yazl';

async function writeEntries(archive, entries, signal) {
  for await (const { name, chunks, compress = true } of entries) {
    // yazl keeps every entry's stream until the end, so a stream must not
    // reference its source, as one from `Readable.from` does.
    const stream = new PassThrough();
    archive.addReadStream(stream, name, { compress });
    await Promise.all([
      pipeline(chunks, stream, { signal }),
      finished(stream, { signal, cleanup: true }),
    ]);
    stream.removeAllListeners();
  }
  archive.end();
}

/**
 * Streams a ZIP of the async iterable `entries`, each `{ name, chunks, compress? }`,
 * no faster than it is read. Destroying the stream stops the iteration.
 */
export function createZipStream(entries) {
  const archive = new yazl.ZipFile();
  const { outputStream } = archive;
  const controller = new AbortController();
  outputStream.once('close', () => controller.abort());
  writeEntries(archive, entries, controller.signal).catch(error =>
    outputStream.destroy(error),
  );
  return outputStream;
}
