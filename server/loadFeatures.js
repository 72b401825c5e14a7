import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const FEATURES_DIRECTORY = fileURLToPath(new URL('features', import.meta.url));

/**
 * Imports the manifest `features/<name>/index.js` of every feature. All of a
 * manifest's keys are optional:
 *
 * - `tables`: see `store/defineTable.js`
 * - `routes`: see `http/defineRoute.js`
 * - `jobs`: see `jobs.js`
 * - `listeners`: `{ [eventName]: (context, payload) }`
 * - `mailTemplates`: see `features/mail/sendMail.js`
 * - `counters`: see `features/counters/index.js`
 */
export async function loadFeatures() {
  const entries = await readdir(FEATURES_DIRECTORY, { withFileTypes: true });
  const features = [];
  for (const { name } of entries.filter(entry => entry.isDirectory())) {
    const { default: manifest } = await import(`./features/${name}/index.js`);
    const directory = path.join(FEATURES_DIRECTORY, name);
    features.push({ name, directory, ...manifest });
  }
  return features;
}
