import { fork } from 'node:child_process';

/**
 * Starts the server for this test file. `runCommand` resolves to the result of a
 * command of `serverProcess.js`.
 */
export function forkServer() {
  const child = fork(require.resolve('./serverProcess'));
  const calls = [];
  child.on('message', ({ id, result, errorMessage }) =>
    errorMessage
      ? calls[id].reject(new Error(errorMessage))
      : calls[id].resolve(result),
  );
  afterAll(() => {
    child.kill();
  });

  return {
    runCommand: (name, argument) =>
      new Promise((resolve, reject) => {
        child.send({ id: calls.length, name, argument });
        calls.push({ resolve, reject });
      }),
  };
}
