import { ModelError } from '../../../adapters/modelClient.js';
import { answerQuestion } from '../ask/answerQuestion.js';
import { detectLanguage } from '../model/languages.js';
import { collapseWhitespace } from '../quotes.js';

const hasExpectedPage = (locations, { documentId, pages }) =>
  locations.some(
    each => each.documentId === documentId && pages.includes(each.page),
  );

function isExactQuote({ documentId, page, quote }, sources) {
  const { index } = sources.find(({ source }) => source.id === documentId);
  return index.pages[page - 1].text.includes(quote);
}

/** Returns `[measure, isMet]` for each measure that applies to the case. */
function scoreReply(
  { group, sources, expected },
  { kind, citations, passages },
) {
  const quoteOutcomes = citations.map(citation => [
    'Exact quotes',
    isExactQuote(citation, sources),
  ]);
  if (!expected) {
    const measure =
      group === 'articleLeftOut'
        ? 'Not found, with the article left out'
        : 'Not found, for unanswerable questions';
    return [[measure, kind === 'not_found'], ...quoteOutcomes];
  }
  const phrase = collapseWhitespace(expected.phrase ?? '');
  const evidence = passages.filter(({ text }) =>
    collapseWhitespace(text).includes(phrase),
  );
  const answeringCitations = citations.filter(({ quote }) =>
    collapseWhitespace(quote).includes(phrase),
  );
  return [
    ['Right page first', hasExpectedPage(citations.slice(0, 1), expected)],
    [
      'Right page among three chips',
      hasExpectedPage(citations.slice(0, 3), expected),
    ],
    [
      'Expected phrase in a quote',
      hasExpectedPage(answeringCitations, expected),
    ],
    [
      "Right page among a model's passages",
      hasExpectedPage(passages, expected),
    ],
    [
      "Expected phrase in a model's passages",
      hasExpectedPage(evidence, expected),
    ],
    ...quoteOutcomes,
  ];
}

async function askCase({ question, sources }, { runTask, language }) {
  try {
    return await answerQuestion({
      question,
      language,
      runTask,
      readIndexes: () => sources,
    });
  } catch (error) {
    if (!(error instanceof ModelError)) {
      throw error;
    }
    return { kind: 'failed', citations: [], passages: [] };
  }
}

/** Returns a map from each measure to `{ metCount, count }`. A failed reply is a miss. */
export async function scoreCases(cases, runTask) {
  const language = detectLanguage(cases.map(each => each.question).join(' '));
  const scores = new Map();
  for (const testCase of cases) {
    const reply = await askCase(testCase, { runTask, language });
    const outcomes = scoreReply(testCase, reply);
    if (runTask) {
      outcomes.push(['Usable replies from the model', reply.kind !== 'failed']);
    }
    for (const [measure, isMet] of outcomes) {
      const { metCount = 0, count = 0 } = scores.get(measure) ?? {};
      scores.set(measure, {
        metCount: metCount + Number(isMet),
        count: count + 1,
      });
    }
  }
  return scores;
}
