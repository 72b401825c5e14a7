import fc from 'fast-check';
import { fieldTypes, localizeWording } from '../../rules/forms.js';
import {
  createStaffValuesSchema,
  newTemplateSchema,
} from '../../rules/schemas/forms.js';

const keys = fc.constantFrom('first', 'second', 'third');
const texts = fc.stringMatching(/^[a-z]{0,4}$/);

const fieldLists = fc.uniqueArray(
  fc.record({
    key: keys,
    label: fc.constant('Original'),
    type: fc.constantFrom(...fieldTypes),
    required: fc.boolean(),
    filledBy: fc.constantFrom('staff', 'signer'),
  }),
  { minLength: 1, selector: field => field.key },
);

const wordings = fc.record({
  name: fc.constant('Original'),
  language: fc.constant('en'),
  fields: fieldLists,
  translations: fc.record({
    es: fc.record({
      name: texts,
      labels: fc.dictionary(keys, texts),
      accepted: fc.boolean(),
    }),
  }),
});

test('a signer reads one language throughout, with no gap', () => {
  fc.assert(
    fc.property(wordings, wording => {
      const { name, language, fields } = localizeWording(wording, 'es');
      for (const text of [name, ...fields.map(field => field.label)]) {
        expect(text).toMatch(language === 'es' ? /^[a-z]+$/ : /^Original$/);
      }
    }),
  );
});

test('a parsed template parses again to itself', () => {
  fc.assert(
    fc.property(wordings, wording => {
      const template = newTemplateSchema.parse(wording);
      expect(newTemplateSchema.parse(template)).toEqual(template);
    }),
  );
});

test('values of any type are checked without an exception', () => {
  fc.assert(
    fc.property(
      fieldLists,
      fc.dictionary(keys, fc.jsonValue()),
      fc.boolean(),
      (fields, values, isDraft) => {
        const schema = createStaffValuesSchema(fields, { isDraft });
        expect(() => schema.safeParse(values)).not.toThrow();
      },
    ),
  );
});
