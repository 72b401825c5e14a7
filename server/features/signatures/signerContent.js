// What one signer reads. A `signing` is `{ workflow, signers, signer }`.
import pick from 'lodash/pick.js';
import {
  describeAnswer,
  describeField,
  isSignerField,
  localizeWording,
} from '../../../rules/forms.js';

const isSignerSignature = field =>
  field.type === 'signature' && isSignerField(field);

/** Only signers in order see earlier answers, since those can't change while they read. */
function describeEarlierAnswers(locale, { workflow, signers, signer }, field) {
  return signers
    .slice(0, workflow.inOrder ? signer.position : 0)
    .filter(earlier => earlier.answersFields)
    .map(
      ({ name, signedContent }) =>
        `${name}: ${describeAnswer(locale, field, signedContent.values[field.key])}`,
    )
    .join('\n');
}

function presentField(locale, signing, field) {
  const { answersFields } = signing.signer;
  const value = signing.workflow.frozenForm.values[field.key] ?? null;
  if (!isSignerField(field)) {
    return describeField(locale, field, value);
  }
  const identity = pick(field, 'key', 'type', 'label');
  const otherSignerText = locale.translate('signing.leftForOtherSigner');
  if (isSignerSignature(field)) {
    return answersFields
      ? {
          ...identity,
          showsSignature: true,
          text: locale.translate('signing.signatureGoesHere'),
        }
      : { ...identity, text: otherSignerText };
  }
  const text = describeEarlierAnswers(locale, signing, field);
  return answersFields
    ? {
        ...identity,
        ...pick(field, 'required', 'multiline'),
        isEditable: true,
        value,
        text,
      }
    : { ...identity, text: text || otherSignerText };
}

/** Returns the form in the language of `locale`, or in its original if it lacks that one. */
export function buildSignerContent(locale, signing) {
  const { translate, format } = locale;
  const { frozenForm, expiresOn } = signing.workflow;
  const { name, language, fields } = localizeWording(frozenForm, translate.lng);
  // A signature field at the very end is the place where the signer signs.
  const closingField = isSignerSignature(fields.at(-1)) ? fields.at(-1) : null;
  return {
    title: name,
    language,
    notes: [
      translate('signing.aboutClient', { name: frozenForm.clientName }),
      expiresOn &&
        translate('signing.expiresOn', { date: format.toDate(expiresOn) }),
    ].filter(Boolean),
    fields: fields
      .filter(field => field !== closingField)
      .map(field => presentField(locale, signing, field)),
    consent: translate('signing.consent'),
    signatureLabel:
      closingField && signing.signer.answersFields
        ? closingField.label
        : translate('signing.signature'),
  };
}

/** Returns `content` with the signer's `values` written into their fields. */
export function fillSignerContent(locale, content, { signerName, values }) {
  const fields = content.fields.map(field => {
    if (!field.isEditable) {
      return field;
    }
    const answer = describeAnswer(locale, field, values[field.key]);
    const text = field.text
      ? `${field.text}\n${signerName}: ${answer}`
      : answer;
    return { ...pick(field, 'key', 'type', 'label'), text };
  });
  return { ...content, fields, values };
}
