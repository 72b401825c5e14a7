// The entry point of an extraction process. Its argument is its memory limit.
import { Worker } from 'node:worker_threads';

const memoryLimitBytes = Number(process.argv[2]);

// Each module exports a function of the task's name, and loads on first use.
const taskModules = {
  countPages: './pdfText.js',
  extractPages: './pdfText.js',
  convertImage: './convertImage.js',
  recognizePage: './recognizePage.js',
};

async function runTask({ name, input }) {
  const taskModule = await import(taskModules[name]);
  try {
    return await taskModule[name](input);
  } catch (error) {
    return {
      problem: error.name === 'PasswordException' ? 'locked' : 'damaged',
    };
  }
}

const watchdog = new Worker(new URL('memoryWatchdog.js', import.meta.url), {
  workerData: { memoryLimitBytes },
});
watchdog.unref();

process.on('disconnect', () => process.exit());
process.on('message', async task => {
  const result = await runTask(task);
  // Memory that one file left behind must not count against the next.
  const isReusable = process.memoryUsage.rss() < memoryLimitBytes / 2;
  process.send({ result, isReusable });
});
