import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import i18next from 'i18next';
import memoize from 'lodash/memoize.js';
import merge from 'lodash/merge.js';
import { getFormatter, registerNumberFormat } from '../rules/formatter.js';
import { contentLanguages, interfaceLanguages } from '../rules/languages.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const RULES_LOCALES = path.join(SERVER_DIRECTORY, '../rules/locales');

const readJson = async file => JSON.parse(await readFile(file, 'utf8'));

/** Reads `rules/locales/<language>/<key>.json`, which the app uses too. */
async function readSharedMessages(language) {
  const directory = path.join(RULES_LOCALES, language);
  const messages = {};
  for (const fileName of await readdir(directory)) {
    const key = path.basename(fileName, '.json');
    messages[key] = await readJson(path.join(directory, fileName));
  }
  return messages;
}

/** Merges the shared messages, the server's and those of every feature. */
async function readMessages(features, language) {
  const files = [SERVER_DIRECTORY, ...features.map(each => each.directory)]
    .map(directory => path.join(directory, 'locales', `${language}.json`))
    .filter(existsSync);
  return merge(
    interfaceLanguages.includes(language)
      ? await readSharedMessages(language)
      : {},
    ...(await Promise.all(files.map(readJson))),
  );
}

/**
 * Returns `getTranslator(languageTag)`, which gives i18next's `t` for a language
 * code or an Accept-Language header. The chosen language is `t.lng`.
 */
export async function loadTranslator(features) {
  const resources = {};
  for (const language of contentLanguages) {
    resources[language] = {
      translation: await readMessages(features, language),
    };
  }
  const i18n = i18next.createInstance();
  await i18n.init({
    resources,
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });
  registerNumberFormat(i18n);
  const getFixedTranslator = memoize(language => i18n.getFixedT(language));
  return (languageTag = 'en') => {
    const language = languageTag.slice(0, 2).toLowerCase();
    return getFixedTranslator(language in resources ? language : 'en');
  };
}

/** Returns `{ translate, format }`, by default in the caller's own language. */
export const getLocale = (
  { runtime, actor, organization },
  language = actor.language,
) => ({
  translate: runtime.getTranslator(language),
  format: getFormatter(language, organization.timezone),
});
