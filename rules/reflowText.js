// A long line that ends mid-sentence was wrapped. A short one is a heading or a field.
const WRAPPED_LINE_BREAK = /\n(?<=.{55}[^.!?:\n]\n)(?![•●▪*-])|\n(?=[a-z])/g;

/** Joins the wrapped lines of a page's text, and keeps its other line breaks. */
export const reflowText = text =>
  text
    .trim()
    .replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' '))
    .replace(WRAPPED_LINE_BREAK, ' ');
