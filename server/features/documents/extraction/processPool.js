// Uploaded files are parsed in child processes. Unlike a worker thread, a
// process can be capped in native memory, and can crash without the server.
import { fork } from 'node:child_process';
import noop from 'lodash/noop.js';

const CHILD_MODULE = new URL('childProcess.js', import.meta.url);
const IDLE_TIMEOUT_MS = 10000;
const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];

function forkChild(memoryLimitBytes) {
  // Its output may quote a document, and it needs none of the server's secrets.
  const child = fork(CHILD_MODULE, [String(memoryLimitBytes)], {
    env: {},
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  child.unref();
  child.channel?.unref();
  return child;
}

function sendTask(child, task, timeoutMs) {
  const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
  return new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('error', reject);
    child.once('exit', (code, signal) =>
      SHUTDOWN_SIGNALS.includes(signal)
        ? reject(new Error(`Extraction process received ${signal}`))
        : resolve({ result: { problem: 'too_complex' }, isReusable: false }),
    );
    // A failed send means that the child has ended, which 'exit' reports.
    child.send(task, noop);
  }).finally(() => {
    clearTimeout(timer);
    ['message', 'error', 'exit'].forEach(name =>
      child.removeAllListeners(name),
    );
    child.on('error', noop);
  });
}

/**
 * Returns `runTask(name, input)`, which runs a task of `childProcess.js`. If the
 * file defeats it, the result is `{ problem }`: `locked`, `damaged`, or
 * `too_complex` past either limit. Callers bound their own concurrency.
 */
export function createTaskRunner({ timeoutMs, memoryLimitBytes }) {
  const idleTimersByChild = new Map();

  function removeFromIdle(child) {
    clearTimeout(idleTimersByChild.get(child));
    idleTimersByChild.delete(child);
    return child;
  }

  function acquireChild() {
    const child = [...idleTimersByChild.keys()].find(each => each.connected);
    return child ? removeFromIdle(child) : forkChild(memoryLimitBytes);
  }

  function releaseChild(child) {
    const stopChild = () => removeFromIdle(child).kill();
    idleTimersByChild.set(
      child,
      setTimeout(stopChild, IDLE_TIMEOUT_MS).unref(),
    );
  }

  return async function runTask(name, input) {
    const child = acquireChild();
    const reply = await sendTask(child, { name, input }, timeoutMs);
    if (reply.isReusable) {
      releaseChild(child);
    } else {
      child.kill();
    }
    return reply.result;
  };
}

export const runExtractionTask = createTaskRunner({
  timeoutMs: 120000,
  memoryLimitBytes: 2 ** 30,
});
