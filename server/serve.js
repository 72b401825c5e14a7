import once from 'lodash/once.js';
import { StartupError } from './settings.js';

// Less than the 30 seconds after which container platforms send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Lets running requests and jobs end, and exits. */
async function shutDown(app) {
  setTimeout(() => {
    app.log.warn('shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  // `close` would wait for a keep-alive connection that was busy when it began.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close();
  process.exit(0);
}

/** Listens on `host` and `port` until SIGINT or SIGTERM. */
export async function serveUntilSignal(app, { host, port }) {
  await app.ready();
  const address = await app.listen({ host, port }).catch(async error => {
    await app.close();
    const isPortError = ['EADDRINUSE', 'EACCES'].includes(error.code);
    throw new StartupError(
      `${isPortError ? 'PORT' : 'HOST'}: ${error.message}`,
    );
  });
  // Under npm, a signal to the process group arrives twice.
  const handleSignal = once(() => shutDown(app));
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
  console.log(`Kithline is listening on ${address}`);
}
