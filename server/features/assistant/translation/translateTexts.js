import groupBy from 'lodash/groupBy.js';
import * as z from 'zod';
import { processInBatches } from '../model/batches.js';
import { splitText } from '../model/splitText.js';

const PIECE_BYTES = 1200;
const BATCH_BYTES = 2400;

async function translateBatch(runTask, pieces, language) {
  const { translations } = await runTask({
    name: 'translation',
    instructions:
      'Translate each of the texts faithfully and completely, in order. Keep names, numbers and line breaks as they are.',
    data: { texts: pieces.map(piece => piece.text.trim()) },
    schema: z.object({
      translations: z
        .array(z.string().trim().refine(Boolean))
        .length(pieces.length),
    }),
    maxTokens: 2200,
    language,
    getProse: reply => reply.translations.join('\n'),
  });
  return pieces.map(({ textIndex, text }, index) => ({
    textIndex,
    text: translations[index] + text.slice(text.trimEnd().length),
  }));
}

/** Returns a translation for each of `texts`, whatever their length. */
export async function translateTexts(runTask, texts, language) {
  const pieces = texts.flatMap((wholeText, textIndex) =>
    splitText(wholeText, PIECE_BYTES)
      .filter(text => text.trim())
      .map(text => ({ textIndex, text })),
  );
  const batches = await processInBatches(pieces, BATCH_BYTES, batch =>
    translateBatch(runTask, batch, language),
  );
  const piecesByTextIndex = groupBy(batches.flat(), 'textIndex');
  return texts.map((_, textIndex) =>
    (piecesByTextIndex[textIndex] ?? []).map(piece => piece.text).join(''),
  );
}
