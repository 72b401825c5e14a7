const MAX_SENTENCE_LENGTH = 450;

const SENTENCE_BREAK = new RegExp(
  [
    // End punctuation, unless it ends a title, an initial or a list number.
    String.raw`(?<=[.!?]["”)]?)(?<!(?:\b(?:Dra?|Mrs?|Ms|Sra?|St|No|[A-Z])|^\d+)\.)\s+(?![\s\p{Ll}])`,
    String.raw`(?<=[。！？])\s*`,
    // The end of a short line, such as a heading or a field.
    String.raw`\n(?<=^.{0,55}\n)(?!\n?\p{Ll})`,
    String.raw`\n(?=[•●▪*-])`,
  ].join('|'),
  'gmu',
);

function* cutLongSentence(text, start, end) {
  let pieceStart = start;
  while (end - pieceStart > MAX_SENTENCE_LENGTH) {
    const piece = text.slice(pieceStart, pieceStart + MAX_SENTENCE_LENGTH);
    const length =
      piece.lastIndexOf('\n') + 1 || piece.lastIndexOf(' ') + 1 || piece.length;
    yield [pieceStart, pieceStart + length];
    pieceStart += length;
  }
  if (end > pieceStart) {
    yield [pieceStart, end];
  }
}

/** Yields the `[start, end]` offsets of each sentence, heading or list item. */
export function* splitIntoSentences(text) {
  let start = 0;
  for (const match of text.matchAll(SENTENCE_BREAK)) {
    yield* cutLongSentence(text, start, match.index);
    start = match.index + match[0].length;
  }
  yield* cutLongSentence(text, start, text.length);
}
