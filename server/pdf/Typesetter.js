import { LineBreaker } from 'linebreak';
import sumBy from 'lodash/sumBy.js';
import { getFont, splitIntoFontRuns } from './fonts.js';

const LINE_HEIGHT_RATIO = 1.45;

export const getLineHeight = style => style.size * LINE_HEIGHT_RATIO;

/** Yields the pieces of `paragraph` between its line-break opportunities. */
function* splitAtBreaks(paragraph) {
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield paragraph.slice(start, next.position);
    start = next.position;
  }
}

/**
 * Measures, wraps and draws text that may mix fonts. A `style` is
 * `{ size, weight, color }`, where `weight` is `regular` or `bold`.
 */
export class Typesetter {
  #wordWidths = new Map();

  constructor(document) {
    this.document = document;
  }

  measureText(text, style) {
    return sumBy(splitIntoFontRuns(text, style.weight), run =>
      this.#selectFont(run, style).widthOfString(run.text),
    );
  }

  /** Returns the lines of `text` that fit in `width`. */
  wrapText(text, style, width) {
    return String(text)
      .normalize()
      .replaceAll('\t', '    ')
      .split(/\r\n|[\n\r]/)
      .flatMap(paragraph => this.#wrapParagraph(paragraph, style, width));
  }

  /** Draws one line with its top at `y`. `align` works within `width`. */
  drawLine(line, style, { x, y, width = 0, align = 'left' }) {
    const alignRatio = { center: 0.5, right: 1 }[align];
    let runX =
      align === 'left'
        ? x
        : x + alignRatio * (width - this.measureText(line, style));
    for (const run of splitIntoFontRuns(line, style.weight)) {
      const document = this.#selectFont(run, style).fillColor(style.color);
      document.text(run.text, runX, y + style.size * 1.1, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      runX += document.widthOfString(run.text);
    }
  }

  #measureWord(word, style) {
    const key = `${style.weight} ${style.size} ${word}`;
    if (!this.#wordWidths.has(key)) {
      this.#wordWidths.set(key, this.measureText(word, style));
    }
    return this.#wordWidths.get(key);
  }

  #wrapParagraph(paragraph, style, width) {
    const lines = [''];
    let lineWidth = 0;
    for (const word of splitAtBreaks(paragraph)) {
      const fitsOneLine = this.#measureWord(word.trimEnd(), style) <= width;
      for (const piece of fitsOneLine ? [word] : word) {
        if (lineWidth + this.#measureWord(piece.trimEnd(), style) > width) {
          lines.push('');
          lineWidth = 0;
        }
        lines[lines.length - 1] += piece;
        lineWidth += this.#measureWord(piece, style);
      }
    }
    return lines.map(line => line.trimEnd());
  }

  #selectFont({ fontName }, { size }) {
    return this.document.font(getFont(fontName), fontName, size);
  }
}
