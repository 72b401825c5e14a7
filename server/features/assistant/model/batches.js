const PIECE_OVERHEAD_BYTES = 60;

/** Splits `items` into runs whose sizes add up to `maxSize` or less. */
export function splitIntoBatches(items, getSize, maxSize) {
  const batches = [];
  let batchSize = Infinity;
  for (const item of items) {
    const size = getSize(item);
    if (batchSize + size > maxSize) {
      batches.push([]);
      batchSize = 0;
    }
    batches.at(-1).push(item);
    batchSize += size;
  }
  return batches;
}

async function processOrHalve(batch, processBatch) {
  try {
    return [await processBatch(batch)];
  } catch (error) {
    if (!['overflow', 'cut_off'].includes(error.code) || batch.length === 1) {
      throw error;
    }
    const middle = Math.ceil(batch.length / 2);
    return [
      ...(await processOrHalve(batch.slice(0, middle), processBatch)),
      ...(await processOrHalve(batch.slice(middle), processBatch)),
    ];
  }
}

/**
 * Returns the results of `processBatch` over `pieces` (`{ text }`), taken up to
 * `maxBytes` at a time. A batch that is too much for the model is halved.
 */
export async function processInBatches(pieces, maxBytes, processBatch) {
  const getSize = ({ text }) => Buffer.byteLength(text) + PIECE_OVERHEAD_BYTES;
  const results = [];
  for (const batch of splitIntoBatches(pieces, getSize, maxBytes)) {
    results.push(...(await processOrHalve(batch, processBatch)));
  }
  return results;
}
