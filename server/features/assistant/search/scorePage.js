import sum from 'lodash/sum.js';

const MAX_WINDOW_LENGTH = 360;
const COST_PER_SENTENCE = 0.03;
// BM25's usual constants.
const SATURATION = 1.2;
const LENGTH_NORMALIZATION = 0.75;

/** Returns the run of nearby sentences that covers most of the question. */
function findBestWindow({ starts, ends }, hits, conceptShares) {
  let best = { first: 0, last: 0, coverage: 0, merit: 0 };
  for (const first of hits.keys()) {
    const weights = new Map();
    let coverage = 0;
    let last = first;
    do {
      for (const [conceptIndex, weight] of hits.get(last) ?? []) {
        const gain = Math.max(weight - (weights.get(conceptIndex) ?? 0), 0);
        weights.set(conceptIndex, (weights.get(conceptIndex) ?? 0) + gain);
        coverage += gain * conceptShares[conceptIndex];
      }
      const merit = coverage - (last - first) * COST_PER_SENTENCE;
      if (merit > best.merit) {
        best = { first, last, coverage, merit };
      }
      last += 1;
    } while (ends[last] - starts[first] <= MAX_WINDOW_LENGTH);
  }
  return best;
}

/**
 * Returns a page's `score` for ranking, its best `window`, and `isRelevant`:
 * whether the page and the window cover enough of the question.
 */
export function scorePage(
  page,
  hits,
  { conceptShares, averageWordCount, minRelevance },
) {
  const frequencies = conceptShares.map(() => 0);
  const bestWeights = conceptShares.map(() => 0);
  for (const weights of hits.values()) {
    for (const [conceptIndex, weight] of weights) {
      frequencies[conceptIndex] += weight;
      bestWeights[conceptIndex] = Math.max(bestWeights[conceptIndex], weight);
    }
  }
  const sumByShare = values =>
    sum(values.map((value, index) => value * conceptShares[index]));
  const lengthRatio = page.wordIds.length / averageWordCount;
  const damping = SATURATION * (1 + LENGTH_NORMALIZATION * (lengthRatio - 1));
  const bm25 = sumByShare(
    frequencies.map(
      frequency => (frequency * (SATURATION + 1)) / (frequency + damping),
    ),
  );
  const window = findBestWindow(page, hits, conceptShares);
  return {
    window,
    score: bm25 + window.coverage,
    isRelevant: (sumByShare(bestWeights) + window.coverage) / 2 >= minRelevance,
  };
}
