import clamp from 'lodash/clamp.js';
import orderBy from 'lodash/orderBy.js';
import sum from 'lodash/sum.js';
import { createMatcher } from './createMatcher.js';
import { scorePage } from './scorePage.js';

const MAX_RESULT_COUNT = 8;
// Keeps a word that is on each of a few pages from counting for nothing.
const SMOOTHING_PAGE_COUNT = 10;

/**
 * The more text there is, the more of an unrelated question some page covers by
 * chance. This line turns away 95% of SQuAD questions about an absent article.
 */
const getMinRelevance = wordCount =>
  clamp(0.11 * Math.log10(wordCount) - 0.02, 0.2, 0.45);

async function collectStatistics(readIndexes, concepts, findHits) {
  const pageFrequencies = concepts.map(() => 0);
  let pageCount = 0;
  let wordCount = 0;
  for await (const { index } of readIndexes()) {
    for (const [pageIndex, hits] of findHits(index).entries()) {
      const conceptIndexes = new Set();
      hits.forEach(weights =>
        weights.forEach((_, each) => conceptIndexes.add(each)),
      );
      for (const conceptIndex of conceptIndexes) {
        pageFrequencies[conceptIndex] += 1;
      }
      pageCount += 1;
      wordCount += index.pages[pageIndex].wordIds.length;
    }
  }
  const weights = concepts.map(
    ({ importance }, index) =>
      importance *
      Math.log(
        (pageCount + SMOOTHING_PAGE_COUNT) /
          Math.max(pageFrequencies[index], 1),
      ),
  );
  return {
    pageCount,
    minRelevance: getMinRelevance(wordCount),
    averageWordCount: wordCount / pageCount,
    conceptShares: weights.map(weight => weight / sum(weights)),
  };
}

/**
 * Returns the best pages for `concepts`, as `{ source, pageIndex, page }` with the
 * result of `scorePage`. If there are only a few pages, all are returned.
 * `readIndexes()` iterates over `{ source, index }`. It is called twice, so that
 * the indexes needn't all be in memory at once.
 */
export async function searchPages(readIndexes, concepts) {
  const findHits = createMatcher(concepts);
  const statistics = await collectStatistics(readIndexes, concepts, findHits);
  const keepsEveryPage = statistics.pageCount <= MAX_RESULT_COUNT;
  let results = [];
  for await (const { source, index } of readIndexes()) {
    for (const [pageIndex, hits] of findHits(index).entries()) {
      const page = index.pages[pageIndex];
      if (hits.size > 0 || (keepsEveryPage && page.wordIds.length > 0)) {
        results.push({
          source,
          pageIndex,
          page,
          ...scorePage(page, hits, statistics),
        });
      }
    }
    results = orderBy(results, 'score', 'desc').slice(0, MAX_RESULT_COUNT);
  }
  return results;
}
