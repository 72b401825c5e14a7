import { buffer as readIntoBuffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getFormatter } from '../../rules/formatter.js';
import { FileResponse } from '../http/FileResponse.js';
import { pdfStyles, PdfWriter } from './PdfWriter.js';

const MARGINS = { top: 64, bottom: 60, left: 54, right: 54 };
const HEADER_Y = 32;
const FOOTER_OFFSET = 42;

function drawPageFrames(pdf, { organization, title }) {
  const { document, typesetter, translate, left: x, width } = pdf;
  const { count: pageCount } = document.bufferedPageRange();
  for (let page = 1; page <= pageCount; page += 1) {
    const footerY = document.switchToPage(page - 1).height - FOOTER_OFFSET;
    const drawText = (text, y, align) => {
      const [line] = typesetter.wrapText(text, pdfStyles.small, width / 2);
      typesetter.drawLine(line, pdfStyles.small, { x, y, width, align });
    };
    drawText(organization.name, HEADER_Y, 'left');
    drawText(title, HEADER_Y, 'right');
    drawText(
      translate('pdf.pageNumber', { page, pageCount }),
      footerY,
      'right',
    );
  }
}

/**
 * Returns the bytes of a PDF with the organization's name and page numbers.
 * `write(pdf)` adds the content to a `PdfWriter`, and may be async.
 */
export async function createPdf({ organization, translate }, options) {
  const { title, subtitle, layout = 'portrait', write } = options;
  const document = new PDFDocument({
    size: 'LETTER',
    layout,
    margins: MARGINS,
    font: null,
    bufferPages: true,
    lang: translate.lng,
    info: { Title: title, Author: organization.name, Creator: 'Kithline' },
  });
  const format = getFormatter(translate.lng, organization.timezone);
  const pdf = new PdfWriter(document, { translate, format });
  pdf.addParagraph(title, pdfStyles.title);
  if (subtitle) {
    pdf.addParagraph(subtitle, pdfStyles.label);
  }
  await write(pdf);
  drawPageFrames(pdf, { organization, title });
  document.end();
  return readIntoBuffer(document);
}

/** Like `createPdf`, as a download named `options.fileName`. */
export const createPdfResponse = async (context, options) =>
  new FileResponse({
    fileName: options.fileName,
    contentType: 'application/pdf',
    body: await createPdf(context, options),
  });
