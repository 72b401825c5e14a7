import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { languageNames } from '../../../rules/languages.js';
import { createPdf } from '../../pdf/createPdf.js';
import { pdfStyles } from '../../pdf/PdfWriter.js';
import { getLocale } from '../../translations.js';
import { writeField } from '../forms/pdf.js';

const ATTACHMENT_NAME = 'signed-content.json';
const TYPED_SIGNATURE_STYLE = { ...pdfStyles.body, size: 18 };
// The consent, the signature and its caption stay on one page.
const CLOSING_HEIGHT = 170;

function writeSignedForm(pdf, { format }, { name, signedAt, image, content }) {
  const writeSignature = label =>
    writeField(
      pdf,
      { label, image, text: content.typedName },
      TYPED_SIGNATURE_STYLE,
    );

  pdf.addParagraph(content.notes.join('\n'), pdfStyles.label);
  for (const field of content.fields) {
    if (field.showsSignature) {
      writeSignature(field.label);
    } else {
      writeField(pdf, field);
    }
  }
  pdf.ensureSpace(CLOSING_HEIGHT);
  pdf.addRule();
  pdf.addParagraph(content.consent);
  writeSignature(content.signatureLabel);
  pdf.addParagraph(`${name} · ${format.toDateTime(signedAt)}`, pdfStyles.label);
}

function writeCertificate(
  pdf,
  { translate, format },
  { workflow, signatures, contentHash },
) {
  const getText = (key, values) => translate(`certificate.${key}`, values);
  const describeInstant = instant =>
    instant && `${format.toDateTime(instant)} (${instant})`;

  pdf.addParagraph(getText('title'), pdfStyles.title);
  pdf.addFacts([
    [getText('form'), workflow.frozenForm.name],
    [translate('terms.labels.client'), workflow.frozenForm.clientName],
    [getText('sentBy'), workflow.authorName],
    [getText('sent'), describeInstant(workflow.submittedAt)],
    [getText('reference'), workflow.id],
  ]);
  writeField(pdf, { label: getText('hash'), text: contentHash });
  pdf.addParagraph(
    getText('hashNote', { fileName: ATTACHMENT_NAME }),
    pdfStyles.small,
  );
  for (const signature of signatures) {
    pdf.addHeading(signature.name);
    pdf.addFacts([
      [getText('email'), signature.email],
      [
        getText('method'),
        getText(`methods.${signature.method}`, { name: signature.hostName }),
      ],
      [getText('opened'), describeInstant(signature.openedAt)],
      [getText('signed'), describeInstant(signature.signedAt)],
      [getText('ipAddress'), signature.ipAddress],
      [getText('signature'), getText(signature.image ? 'drawn' : 'typed')],
      [getText('formLanguage'), languageNames[signature.content.language]],
      [getText('consentLanguage'), languageNames[signature.language]],
    ]);
  }
}

/**
 * Returns a PDF with the form once for each of `evidence.signatures`, as that person
 * saw it, and a certificate. `evidence.contentJson`, the hashed text, is attached.
 */
export function createSignedPdf(context, evidence) {
  const { organization, now } = context;
  const [first, ...others] = evidence.signatures;
  const firstLocale = getLocale(context, first.language);

  async function write(pdf) {
    writeSignedForm(pdf, firstLocale, first);
    for (const signature of others) {
      await yieldToEventLoop();
      pdf.addPage();
      pdf.addParagraph(signature.content.title, pdfStyles.title);
      writeSignedForm(pdf, getLocale(context, signature.language), signature);
    }
    pdf.addPage();
    writeCertificate(
      pdf,
      getLocale(context, organization.defaultLanguage),
      evidence,
    );
    pdf.document.file(Buffer.from(evidence.contentJson), {
      name: ATTACHMENT_NAME,
      type: 'application/json',
      creationDate: new Date(now),
      modifiedDate: new Date(now),
    });
  }

  return createPdf(
    { organization, ...firstLocale },
    { title: first.content.title, write },
  );
}
