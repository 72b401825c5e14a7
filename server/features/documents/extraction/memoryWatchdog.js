// Runs on its own thread, since a decoder can block the main one while it grows.
import { workerData } from 'node:worker_threads';

const CHECK_INTERVAL_MS = 25;

setInterval(() => {
  if (process.memoryUsage.rss() > workerData.memoryLimitBytes) {
    process.kill(process.pid, 'SIGKILL');
  }
}, CHECK_INTERVAL_MS);
