// Inputs made from the JSON Schema of a route's body or query.
import { randomUUID } from 'node:crypto';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';

const UNBOUNDED_TEXT_LENGTH = 200000;
const UNBOUNDED_ITEM_COUNT = 5000;

const wrongValues = [undefined, null, true, -1, '', [], {}];

const extremeNumbers = [0, -1, 0.1 + 0.2, 1e-320, 2 ** 31, 2 ** 53 - 1, 1e308];

// The last two are the days on which clocks change in New York.
const extremeDates = [
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31',
  '2027-02-30',
  '2028-02-29',
  '2026-03-08',
  '2026-11-01',
];

const extremeTexts = [
  ' ',
  '\0',
  '\ud83d',
  '__proto__',
  'constructor',
  '\'"\\%_*?[({{x}}$t(x)~^:\r\n',
  '\u202eمرحبا 👩‍👩‍👧',
];

const extremesByFormat = {
  uuid: ['00000000-0000-0000-0000-000000000000', randomUUID()],
  date: extremeDates,
  'date-time': [
    ...extremeDates.map(date => `${date}T06:30:00Z`),
    '1900-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999999999-23:59',
  ],
};

/** Three-byte characters that don't compress, which is the most that an index must hold. */
const buildWideText = length =>
  Array.from({ length }, (each, index) =>
    String.fromCodePoint(0x4e00 + ((index * 7919) % 20000)),
  ).join('');

const listAlternatives = schema =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];

/**
 * Builds a plausible value. `findSample(field, schema)` may supply one, such as
 * a real id. An object has its optional fields only with `isComplete`.
 */
export function buildValue(anySchema, field, options) {
  const [schema] = listAlternatives(anySchema);
  const sample =
    options.findSample(field, schema) ?? schema.const ?? schema.enum?.[0];
  if (sample !== undefined) {
    return sample;
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return mapValues(
        options.isComplete
          ? schema.properties
          : pick(schema.properties, schema.required),
        (property, name) => buildValue(property, name, options),
      );
    case 'array':
      return [buildValue(schema.items, field, options)];
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return false;
    default:
      return 'Sample text 12';
  }
}

function listLeafExtremes({ type, format, ...schema }) {
  const types = [type].flat();
  if (schema.enum) {
    return schema.enum;
  }
  if (types.includes('number') || types.includes('integer')) {
    const bounds = [schema.minimum, schema.maximum].filter(Number.isFinite);
    return [...extremeNumbers, ...bounds.flatMap(n => [n - 1, n, n + 1])];
  }
  if (!types.includes('string')) {
    return [false];
  }
  const { maxLength = UNBOUNDED_TEXT_LENGTH } = schema;
  return (
    extremesByFormat[format] ?? [
      ...extremeTexts,
      buildWideText(maxLength),
      // Unicode normalization expands this character to 18.
      '\ufdfa'.repeat(maxLength),
      '9'.repeat(maxLength),
      '9'.repeat(maxLength + 1),
    ]
  );
}

function* generateAlternativeVariants(schema, field, value, options) {
  if (schema.type === 'object') {
    const object = value ?? buildValue(schema, field, options);
    const properties =
      schema.properties ??
      mapValues(
        { ...object, constructor: '' },
        () => schema.additionalProperties,
      );
    for (const [name, property] of Object.entries(properties)) {
      const current = Object.hasOwn(object, name) ? object[name] : undefined;
      for (const each of generateVariants(property, name, current, options)) {
        yield { ...object, [name]: each };
      }
    }
  } else if (schema.type === 'array') {
    const item = value?.[0] ?? buildValue(schema.items, field, options);
    const { maxItems = UNBOUNDED_ITEM_COUNT } = schema;
    yield* [2, maxItems, maxItems + 1].map(count => Array(count).fill(item));
    for (const each of generateVariants(schema.items, field, item, options)) {
      yield [each];
    }
  } else {
    yield* options.listRealValues(field, schema);
    yield* listLeafExtremes(schema);
  }
}

/**
 * Yields copies of `value` in which one field is missing, of a wrong type, at or
 * past a limit of `schema`, or one of `options.listRealValues(field, schema)`.
 */
export function* generateVariants(schema, field, value, options) {
  yield* wrongValues;
  for (const alternative of listAlternatives(schema)) {
    yield* generateAlternativeVariants(alternative, field, value, options);
  }
}
