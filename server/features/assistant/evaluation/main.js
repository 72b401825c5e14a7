// `npm run eval:ai -- DIRECTORY`. It needs no database, and uses AI_URL if set.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { createModelClient } from '../../../adapters/modelClient.js';
import { StartupError } from '../../../settings.js';
import { runEntryPoint } from '../../../startup.js';
import { createModelSession } from '../model/createModelSession.js';
import { loadQuestionSet } from './loadQuestionSet.js';
import { scoreCases } from './scoreCases.js';

const MEASURE_WIDTH = 42;

async function listQuestionFiles(directory = '') {
  const fileNames = await readdir(directory).catch(() => []);
  const questionFiles = fileNames.filter(name => name.endsWith('.json')).sort();
  if (questionFiles.length === 0) {
    throw new StartupError(
      'Usage: npm run eval:ai -- DIRECTORY, which must hold .json question files',
    );
  }
  return questionFiles.map(name => path.join(directory, name));
}

await runEntryPoint(async () => {
  const filePaths = await listQuestionFiles(process.argv[2]);
  const { AI_URL: aiUrl, AI_MODEL: aiModel, AI_KEY: aiKey } = process.env;
  const model = createModelClient({ aiUrl, aiModel, aiKey });
  const runTask =
    model &&
    createModelSession(model, { signal: new AbortController().signal });
  console.log(
    model
      ? `Model: ${aiModel ?? 'the default of AI_URL'}`
      : 'No model: AI_URL is not set',
  );

  for (const filePath of filePaths) {
    console.log(`\n${path.basename(filePath)}`);
    const scores = await scoreCases(await loadQuestionSet(filePath), runTask);
    for (const [measure, { metCount, count }] of scores) {
      const percent = ((100 * metCount) / count).toFixed(1).padStart(5);
      console.log(
        `  ${measure.padEnd(MEASURE_WIDTH)}${percent}%  (${metCount} of ${count})`,
      );
    }
  }
});
