import sumBy from 'lodash/sumBy.js';
import { getLineHeight, Typesetter } from './Typesetter.js';

export const pdfColors = {
  ink: '#0F172A',
  quiet: '#475569',
  brand: '#4F46E5',
  line: '#E2E8F0',
};

export const pdfStyles = {
  title: { size: 20, weight: 'bold', color: pdfColors.ink },
  heading: { size: 14, weight: 'bold', color: pdfColors.brand },
  subheading: { size: 11, weight: 'bold', color: pdfColors.ink },
  body: { size: 10, weight: 'regular', color: pdfColors.ink },
  label: { size: 10, weight: 'regular', color: pdfColors.quiet },
  tableHeader: { size: 9, weight: 'bold', color: pdfColors.quiet },
  small: { size: 8, weight: 'regular', color: pdfColors.quiet },
};

const COLUMN_GAP = 10;
const BLOCK_GAP = 8;
// A heading moves to the next page unless this much fits under it.
const HEADING_KEEP_HEIGHT = 70;
// A table's header and first line. It fits under a heading that was kept.
const TABLE_KEEP_HEIGHT = 44;

/**
 * Lays out blocks from top to bottom, over as many pages as they need. For
 * drawings, `reserveSpace` gives a box and `document` is the PDFKit document.
 */
export class PdfWriter {
  constructor(document, { translate, format }) {
    this.document = document;
    this.typesetter = new Typesetter(document);
    this.translate = translate;
    this.format = format;
    const { width, margins } = document.page;
    this.left = margins.left;
    this.width = width - margins.left - margins.right;
    this.y = margins.top;
  }

  addPage() {
    this.y = this.document.addPage().page.margins.top;
  }

  /** Starts a new page unless `height` fits on this one. */
  ensureSpace(height) {
    if (!this.#hasSpace(height)) {
      this.addPage();
    }
  }

  /** Returns `{ x, y, width }` of a box of `height` that is all on one page. */
  reserveSpace(height) {
    this.ensureSpace(height);
    const box = { x: this.left, y: this.y, width: this.width };
    this.y += height;
    return box;
  }

  addHeading(text, style = pdfStyles.heading) {
    this.y += BLOCK_GAP;
    this.ensureSpace(HEADING_KEEP_HEIGHT);
    this.#addRow([{ text, style, share: 1 }]);
    this.y += BLOCK_GAP / 2;
  }

  addSubheading(text) {
    this.addHeading(text, pdfStyles.subheading);
  }

  addParagraph(text, style = pdfStyles.body) {
    this.#addRow([{ text, style, share: 1 }]);
    this.y += BLOCK_GAP;
  }

  /** Writes `[label, value]` pairs, and skips those with no value. */
  addFacts(facts) {
    for (const [label, value] of facts) {
      if (value || value === 0) {
        this.#addRow([
          { text: label, style: pdfStyles.label, share: 1 },
          { text: value, style: pdfStyles.body, share: 3 },
        ]);
        this.y += 2;
      }
    }
    this.y += BLOCK_GAP;
  }

  /** `columns` are `{ title, share, align? }`. The header repeats on each page. */
  addTable(columns, rows) {
    const toCells = (texts, style) =>
      columns.map((column, index) => ({
        ...column,
        text: texts[index],
        style,
      }));
    const header = toCells(
      columns.map(column => column.title),
      pdfStyles.tableHeader,
    );
    rows.forEach((row, index) => {
      if (index === 0 || !this.#hasSpace(TABLE_KEEP_HEIGHT)) {
        this.ensureSpace(TABLE_KEEP_HEIGHT);
        this.#addRow(header);
        this.addRule();
      }
      this.#addRow(toCells(row, pdfStyles.body));
      this.addRule();
    });
    this.y += BLOCK_GAP;
  }

  addRule() {
    const y = this.y + BLOCK_GAP / 2;
    this.document
      .moveTo(this.left, y)
      .lineTo(this.left + this.width, y)
      .lineWidth(0.75)
      .stroke(pdfColors.line);
    this.y += BLOCK_GAP;
  }

  /** Fits PNG or JPEG `bytes` into `width` by `height`. */
  addImage(bytes, { width, height }) {
    const { x, y } = this.reserveSpace(height + BLOCK_GAP);
    this.document.image(bytes, x, y, { fit: [width, height] });
  }

  #hasSpace(height) {
    return this.y + height <= this.document.page.maxY();
  }

  /** Draws `cells` side by side, line by line, so that a row can span pages. */
  #addRow(cells) {
    const unitWidth =
      (this.width - COLUMN_GAP * (cells.length - 1)) / sumBy(cells, 'share');
    const columns = cells.map(({ text, style, share, align }) => {
      const width = unitWidth * share;
      const lines = this.typesetter.wrapText(text ?? '', style, width);
      return { lines, style, width, align };
    });
    const lineHeight = Math.max(
      ...cells.map(cell => getLineHeight(cell.style)),
    );
    const lineCount = Math.max(...columns.map(column => column.lines.length));
    for (let index = 0; index < lineCount; index += 1) {
      const { y } = this.reserveSpace(lineHeight);
      let x = this.left;
      for (const { lines, style, width, align } of columns) {
        this.typesetter.drawLine(lines[index] ?? '', style, {
          x,
          y,
          width,
          align,
        });
        x += width + COLUMN_GAP;
      }
    }
  }
}
