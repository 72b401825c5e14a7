import { reflowText } from '../../../../rules/reflowText.js';

const MAX_QUOTE_COUNT = 3;
const MAX_QUOTE_LENGTH = 500;
const MIN_SCORE_RATIO = 0.4;
// About 2,300 tokens, which leaves room for the reply in a context of 4,096.
const PROMPT_BUDGET_BYTES = 8800;

const sliceSentences = ({ text, starts, ends }, first, last) =>
  reflowText(text.slice(starts[first], ends[last]));

/** A form has no pages, so its citations have none. */
const locateResult = ({ source, pageIndex }) => ({
  documentId: source.id,
  page: source.type === 'form' ? null : pageIndex + 1,
});

/**
 * The matching sentences often only introduce the answer, so a quote takes the
 * statements that follow, up to `MAX_QUOTE_LENGTH`. It also reads on past a
 * matching heading, label or question.
 */
function quoteWindow({ page, window: { first, last } }) {
  const { text, starts, ends } = page;
  const isStatement = index => /[.!。]/.test(text[ends[index] - 1]);
  const fits = index => ends[index] - starts[first] <= MAX_QUOTE_LENGTH;
  let end = last;
  while (!isStatement(end) && fits(end + 1)) {
    end += 1;
  }
  while (fits(end + 1) && isStatement(end + 1)) {
    end += 1;
  }
  return text.slice(starts[first], ends[end]).trim();
}

/** Grows the window by a sentence on each side in turn, up to `maxBytes`. */
function widenWindow({ page, window }, maxBytes) {
  let { first, last } = window;
  const fits = (from, to) =>
    from >= 0 &&
    to < page.ends.length &&
    Buffer.byteLength(sliceSentences(page, from, to)) <= maxBytes;
  while (fits(first, last + 1) || fits(first - 1, last)) {
    last += fits(first, last + 1) ? 1 : 0;
    first -= fits(first - 1, last) ? 1 : 0;
  }
  return sliceSentences(page, first, last);
}

/** Returns citations for the best `results`, or none if none is relevant. */
export function quoteClosestPassages(results) {
  const closest = results
    .slice(0, MAX_QUOTE_COUNT)
    .filter(result => result.score >= results[0].score * MIN_SCORE_RATIO);
  return closest.some(result => result.isRelevant)
    ? closest.map(result => ({
        ...locateResult(result),
        quote: quoteWindow(result),
      }))
    : [];
}

/** Returns what a model reads, and beside it each passage's whole `pageText`. */
export function selectModelPassages(results, question) {
  const maxBytes =
    (PROMPT_BUDGET_BYTES - Buffer.byteLength(question)) / results.length;
  return results.map(result => ({
    ...locateResult(result),
    date: result.source.date,
    signatureStatus: result.source.signatureStatus,
    text: widenWindow(result, maxBytes),
    pageText: result.page.text,
  }));
}
