import { describeForm, localizeWording } from '../../../rules/forms.js';
import { createPdfResponse } from '../../pdf/createPdf.js';
import { pdfStyles } from '../../pdf/PdfWriter.js';
import { PDF_TYPE, toSafeFileName } from '../documents/fileTypes.js';
import { listReviewFacts } from '../review/pdfFacts.js';
import { presentForm } from './forms.js';
import { decodePngUrl } from './signatureImage.js';

const SIGNATURE_SIZE = { width: 200, height: 56 };
// A label stays on one page with the start of its answer.
const TEXT_KEEP_HEIGHT = 40;
const IMAGE_KEEP_HEIGHT = 100;
// Cancels most of the gap after a paragraph, to tie a label to its answer.
const LABEL_OFFSET = 7;

/** Writes a field as `describeField` gives it. */
export function writeField(pdf, { type, label, text, image }, textStyle) {
  if (type === 'paragraph') {
    pdf.addParagraph(label);
    return;
  }
  pdf.ensureSpace(image ? IMAGE_KEEP_HEIGHT : TEXT_KEEP_HEIGHT);
  pdf.addParagraph(label, pdfStyles.tableHeader);
  if (image) {
    pdf.addImage(decodePngUrl(image), SIGNATURE_SIZE);
  } else {
    pdf.y -= LABEL_OFFSET;
    pdf.addParagraph(text, textStyle);
  }
}

export async function exportForm(context) {
  const { record, translate } = context;
  const form = await presentForm(context, record);
  const { name, fields } = localizeWording(form, translate.lng);
  return createPdfResponse(context, {
    fileName: toSafeFileName(name, PDF_TYPE),
    title: name,
    subtitle:
      form.signatureStatus &&
      translate(`formTerms.signatureStatuses.${form.signatureStatus}`),
    write(pdf) {
      pdf.addFacts([
        [translate('terms.labels.client'), form.clientName],
        ...listReviewFacts(pdf, form),
      ]);
      pdf.addRule();
      for (const field of describeForm(pdf, { ...form, fields })) {
        writeField(pdf, field);
      }
    },
  });
}
