import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { loadFeatures } from '../../server/loadFeatures.js';
import { loadTranslator } from '../../server/translations.js';

const listFiles = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .map(file => path.posix.join(directory, file))
    .filter(file => pattern.test(file));

const listEnglishFiles = (...directories) =>
  directories.flatMap(directory =>
    listFiles(directory, /locales\/en(\/.+)?\.json$/),
  );

const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

/** The keys of `locales/<language>/<name>.json` are under `<name>`. */
function readEntries(file) {
  const name = file.match(/locales\/\w+\/(\w+)\.json$/)?.[1];
  return flattenMessages(
    JSON.parse(readFileSync(file, 'utf8')),
    name && `${name}.`,
  );
}

/** Returns each key of `file` with the names of its placeholders. */
const readSignatures = file =>
  readEntries(file)
    .map(([key, text]) =>
      [key, ...new Set(text.match(/(?<={{)\w+/g)?.sort())].join(' '),
    )
    .sort();

function findUndefinedKeys(keys, ...directories) {
  const definedKeys = listEnglishFiles(...directories)
    .flatMap(readEntries)
    .map(([key]) => key.replace(/_(one|other)$/, ''));
  return [...new Set(keys)].filter(key => !definedKeys.includes(key));
}

const findInSource = (directory, pattern) =>
  listFiles(directory, /\.jsx?$/).flatMap(file =>
    [...readFileSync(file, 'utf8').matchAll(pattern)].map(match => match[1]),
  );

test.each(listEnglishFiles('src', 'web', 'server', 'rules'))(
  'Spanish has every key and placeholder of %s',
  file => {
    expect(readSignatures(file.replace('locales/en', 'locales/es'))).toEqual(
      readSignatures(file),
    );
  },
);

test('every key that the app names is defined', () => {
  const keys = findInSource('src', /(?:\bt\(\s*|labelKey: )'([\w.]+)'/g);
  expect(findUndefinedKeys(keys, 'src', 'rules')).toEqual([]);
});

test("every server error's code has a message", () => {
  const codes = findInSource(
    'server',
    /new (?:(?:Conflict|Forbidden|Unauthorized)Error\(|(?:Field|Http)Error\([^,]+,)\s*'(\w+)'/g,
  );
  expect(
    findUndefinedKeys(
      codes.map(code => `errors.${code}`),
      'server',
    ),
  ).toEqual([]);
});

test("every route's audit action has a description", async () => {
  const routes = (await loadFeatures()).flatMap(
    feature => feature.routes ?? [],
  );
  const keys = routes
    .filter(route => route.audit)
    .map(route => `audit.${route.audit}`);
  expect(findUndefinedKeys(keys, 'server')).toEqual([]);
});

test.each([
  ['es', '20,000'],
  ['vi', '20.000'],
])(
  "the server's messages in %s format 20000 as %s",
  async (language, expected) => {
    const translate = (await loadTranslator(await loadFeatures()))(language);
    expect(translate('validation.tooLong', { limit: 20000 })).toContain(
      expected,
    );
  },
);
