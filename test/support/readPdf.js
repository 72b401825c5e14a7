import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the text of each page, with white space collapsed. */
export async function readPdfPages(bytes) {
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number += 1) {
    const { items } = await (await document.getPage(number)).getTextContent();
    const text = items
      .map(item => item.str + (item.hasEOL ? ' ' : ''))
      .join('');
    pages.push(text.replace(/\s+/g, ' '));
  }
  await document.destroy();
  return pages;
}

export const readPdfText = async bytes => (await readPdfPages(bytes)).join(' ');
