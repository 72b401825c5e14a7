// The child process of `parseInChildProcess.js`. It answers one message.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { HttpError } from '../../../http/errors.js';
import { parseRoster } from './parseRoster.js';

// Node 20 decodes Windows-1252 as ISO 8859-1, which lacks ’, – and Š.
globalThis.TextDecoder = TextDecoder;

async function buildReply(request) {
  try {
    return { roster: await parseRoster(request) };
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    return { refusal: { ...error } };
  }
}

// Exiting also stops the unpacking of a refused workbook.
process.once('message', async request =>
  process.send(await buildReply(request), () => process.exit()),
);
