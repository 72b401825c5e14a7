import { createPdfResponse } from '../../pdf/createPdf.js';
import { listReviewFacts } from '../review/pdfFacts.js';

export function writeCaseNote(pdf, note) {
  const { translate, format } = pdf;
  pdf.addFacts([
    [translate('terms.labels.client'), note.clientName],
    [translate('terms.labels.serviceDate'), format.toDate(note.serviceDate)],
    [translate('terms.labels.writtenBy'), note.authorName],
    ...listReviewFacts(pdf, note),
  ]);
  pdf.addParagraph(note.body);
}

export function exportCaseNote(context) {
  const { record: note, translate } = context;
  return createPdfResponse(context, {
    fileName: `${note.type.replace('_', '-')}-${note.serviceDate}.pdf`,
    title: translate(`caseNoteTypes.${note.type}`),
    write: pdf => writeCaseNote(pdf, note),
  });
}
