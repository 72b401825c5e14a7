import { splitIntoSentences } from '../search/splitIntoSentences.js';
import { splitIntoBatches } from './batches.js';

/** Splits `text` between sentences, into pieces that add up to all of it. */
export function splitText(text, maxBytes) {
  const starts = [...splitIntoSentences(text)].map(([start], index) =>
    index === 0 ? 0 : start,
  );
  const sentences = starts.map((start, index) =>
    text.slice(start, starts[index + 1]),
  );
  return splitIntoBatches(sentences, Buffer.byteLength, maxBytes).map(batch =>
    batch.join(''),
  );
}
