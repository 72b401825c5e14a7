import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import PQueue from 'p-queue';
import { HttpError } from '../../../http/errors.js';

const PARSER_PATH = fileURLToPath(new URL('parserProcess.js', import.meta.url));
const HEAP_LIMIT_MB = 384;
const TIMEOUT_MS = 60000;
const MAX_WAITING_COUNT = 8;

const queue = new PQueue({ concurrency: 1 });

const runParser = request =>
  new Promise((resolve, reject) => {
    const child = fork(PARSER_PATH, {
      execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
      env: {},
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
    });
    child.on('error', reject);
    child.once('message', resolve);
    // The heap limit and the timeout each end the process with a signal.
    child.once('close', (exitCode, signal) =>
      reject(
        signal
          ? new HttpError(413, 'import_too_complex')
          : new HttpError(415, 'import_unreadable'),
      ),
    );
    child.send(request);
  });

/**
 * Runs `parseRoster(request)` in a process of its own, so that no file can
 * exhaust the server's memory or hold up other requests.
 */
export async function parseInChildProcess(request) {
  if (queue.size >= MAX_WAITING_COUNT) {
    throw new HttpError(429, 'too_many_requests');
  }
  const { roster, refusal } = await queue.add(() => runParser(request));
  if (refusal) {
    throw new HttpError(refusal.status, refusal.code, refusal);
  }
  return roster;
}
