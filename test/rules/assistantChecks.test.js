import fc from 'fast-check';
import { contentLanguages } from '../../rules/languages.js';
import { findUnsupportedDetails } from '../../server/features/assistant/details/findUnsupportedDetails.js';
import { scoreCases } from '../../server/features/assistant/evaluation/scoreCases.js';
import { createIdentifierMask } from '../../server/features/assistant/model/identifierMask.js';
import { isInLanguage } from '../../server/features/assistant/model/languages.js';
import { splitText } from '../../server/features/assistant/model/splitText.js';
import { findQuote } from '../../server/features/assistant/quotes.js';
import { buildIndex } from '../../server/features/assistant/search/buildIndex.js';

const prose = fc.string({
  unit: fc.oneof(
    fc.constantFrom('. ', '\n', ' ', 'Rivera', 'Dr. ', '。'),
    fc.string({ unit: 'grapheme' }),
  ),
  size: 'medium',
});

describe('findQuote', () => {
  const page = 'Give Ana’s dose of 2.5 mg\ntwice a day.';

  test("returns the page's own wording", () => {
    expect(findQuote(page, "give Ana's dose of 2.5 mg twice")).toBe(
      'Give Ana’s dose of 2.5 mg\ntwice',
    );
  });

  test.each([
    '5 mg twice a day',
    'dose of 2',
    'dose of 25 mg',
    'Give … twice a day',
    'day',
  ])('refuses "%s"', quote => expect(findQuote(page, quote)).toBeNull());

  test('returns nothing that is absent from the page', () => {
    fc.assert(
      fc.property(prose, fc.nat(40), fc.nat(80), (text, start, length) => {
        const quote = findQuote(text, text.slice(start, start + length));
        expect(text).toContain(quote ?? '');
      }),
    );
  });
});

describe('findUnsupportedDetails', () => {
  test.each([
    ['lunch at 3pm', 'She ate at 3:00 PM.', []],
    ['lunch at 3', 'She ate at 15:00.', []],
    ['lunch at 3pm', 'She ate at 3:00 AM.', ['3:00 AM']],
    ['3 prompts', 'She ate at 3:00 PM.', ['3:00 PM']],
    ['dos indicaciones', 'She needed 2 prompts.', []],
    ['needed prompts', 'She needed three prompts.', ['three']],
    ['took 5mg', 'She took 5 milligrams.', []],
    ['took 5 ml', 'She took 5 mg.', ['5 mg']],
    ['took 2.5 mg', 'She took 25 mg.', ['25 mg']],
    ['took .5 mg', 'She took 5 mg.', ['5 mg']],
    ['took 2.5 mg', 'Tomó 2,5 mg.', []],
    ['bp 120/80', 'It was 130/80.', ['130/80']],
    ['saw jose', 'She visited José.', []],
    [
      'went shopping',
      'She went to Kroger with Sam Jones.',
      ['Kroger', 'Sam Jones'],
    ],
    ['had help', 'Carlos helped her. Staff helped too.', ['Carlos']],
  ])('from "%s", "%s" has %j', (prompt, draft, expected) => {
    expect(findUnsupportedDetails(draft, prompt)).toEqual(expected);
  });

  test('a text supports itself', () => {
    const words = fc.array(
      fc.oneof(
        fc.constantFrom(
          'at',
          'pm',
          '3:30',
          'mg',
          'two',
          'Dr.',
          'José',
          'said.',
        ),
        fc.double(),
        fc.nat(30),
      ),
    );
    fc.assert(
      fc.property(
        words.map(each => each.join(' ')),
        text => {
          expect(findUnsupportedDetails(text, text)).toEqual([]);
        },
      ),
    );
  });
});

test.each([
  ['en', 'Ana made lunch and took her levetiracetam with water.'],
  ['en', 'Ana takes levetiracetam 500 mg and lamotrigine 100 mg.'],
  ['en', 'Ana had a good day.'],
  [
    'en',
    'Ana participated in a community activity and required minimal assistance.',
  ],
  ['es', 'Ana preparó el almuerzo y tomó su levetiracetam con agua.'],
  ['es', 'Ana toma levetiracetam 500 mg y lamotrigina 100 mg.'],
  ['es', 'Ana tuvo un buen día.'],
  ['vi', 'Ana đã tự nấu bữa trưa và uống thuốc với nước.'],
  ['zh', 'Ana 自己做了午饭，并用水服用了 levetiracetam。'],
  ['ru', 'Ana сама приготовила обед и приняла лекарство.'],
  [
    'tl',
    'Nagluto si Ana ng tanghalian at ininom ang kanyang gamot na may tubig.',
  ],
  ['ht', 'Ana te prepare manje midi li epi li te pran medikaman li avèk dlo.'],
])('only %s is accepted for "%s"', (language, text) => {
  expect(contentLanguages.filter(each => isInLanguage(text, each))).toEqual([
    language,
  ]);
});

describe('the identifier mask', () => {
  const createMask = displayName =>
    createIdentifierMask({
      displayName,
      firstName: '',
      lastName: '',
      dob: '1994-04-12',
      addresses: [
        { line1: '22 Oak Avenue', city: 'Columbus', state: 'OH', zip: '43215' },
      ],
    });

  test.each([
    ['Rivera, Ana', "Ana Rivera's plan", "Ana [LAST_NAME_1]'s plan"],
    ['José Núñez', 'JOSE NUNEZ', 'JOSE [LAST_NAME_1]'],
    [
      'María de la Cruz',
      'la casa de la Sra. Cruz',
      'la casa de la Sra. [LAST_NAME_1]',
    ],
    ['Linh Do', 'what to do for Linh Do', 'what to do for Linh [LAST_NAME_1]'],
  ])('for %s turns "%s" into "%s"', (displayName, text, expected) => {
    expect(createMask(displayName).mask(text)).toBe(expected);
  });

  test.each([
    ['Apr 12, 1994', '[BIRTH_DATE_1]'],
    ['12 abr 1994', '[BIRTH_DATE_1]'],
    ['1994年4月12日', '[BIRTH_DATE_1]'],
    ['22 Oak Avenue, Columbus, OH 43215', '[ADDRESS_1]'],
  ])('masks a form\'s prefilled "%s"', (text, expected) => {
    expect(createMask('Ana Rivera').mask(text)).toBe(expected);
  });

  test('is undone exactly', () => {
    const { mask, unmask } = createMask('Ana Rivera');
    fc.assert(
      fc.property(prose, text => {
        expect(unmask(mask(text))).toBe(text);
      }),
    );
  });
});

test('splitText loses nothing', () => {
  fc.assert(
    fc.property(prose, fc.integer({ min: 1, max: 200 }), (text, maxBytes) => {
      expect(splitText(text, maxBytes).join('').trim()).toBe(text.trim());
    }),
  );
});

test('the evaluation counts a wrong page as a miss', async () => {
  const sources = [
    { source: { id: 'plan' }, index: buildIndex(['She swims.', 'She cooks.']) },
  ];
  const cases = [1, 2].map(page => ({
    question: 'Does she swim?',
    sources,
    expected: { documentId: 'plan', pages: [page] },
  }));
  const scores = await scoreCases(cases, null);
  expect(scores.get('Right page first')).toEqual({ metCount: 1, count: 2 });
});
