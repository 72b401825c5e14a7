// A template and a filled form both have a wording:
// `{ name, language, fields, translations }`.
import { contentLanguages } from './languages.js';

export const formLimits = {
  fieldCount: 100,
  signatureFieldCount: 10,
  wordingLength: 50000,
  answerLength: 4000,
  totalAnswerLength: 20000,
  signatureImageLength: 500000,
  signerCount: 10,
};

export const fillPermissions = ['work-record', 'form-manage'];

export const fieldTypes = [
  'text',
  'date',
  'checkbox',
  'signature',
  'paragraph',
];

/** The parts of a client's record that a field of each type can start from. */
export const prefillSources = {
  text: [
    'displayName',
    'medicaidId',
    'address',
    'programCodes',
    'allergies',
    'communication',
    'guardianName',
    'guardianPhone',
    'emergencyName',
    'emergencyPhone',
  ],
  date: ['dob'],
};

export const fillers = ['staff', 'signer'];

export const getDefaultFiller = type =>
  type === 'signature' ? 'signer' : 'staff';

export const isSignerField = field => field.filledBy === 'signer';

/** Staff may suggest a signer's text or date, but never tick or sign for them. */
export const acceptsStaffValue = field =>
  isSignerField(field)
    ? ['text', 'date'].includes(field.type)
    : field.type !== 'paragraph';

/** Returns `original`, `accepted`, `unaccepted`, `incomplete` or `missing`. */
export function getTranslationStatus(wording, language) {
  const translation = wording.translations[language];
  if (language === wording.language) {
    return 'original';
  }
  if (!translation) {
    return 'missing';
  }
  const isComplete =
    translation.name &&
    wording.fields.every(({ key }) => translation.labels[key]);
  if (!isComplete) {
    return 'incomplete';
  }
  return translation.accepted ? 'accepted' : 'unaccepted';
}

/** Returns the languages in which a signer can be shown `wording`. */
export const listWordingLanguages = wording =>
  contentLanguages.filter(language =>
    ['original', 'accepted'].includes(getTranslationStatus(wording, language)),
  );

/** Returns `{ name, language, fields }` in `language`, or else in the original. */
export function localizeWording(wording, language) {
  if (getTranslationStatus(wording, language) !== 'accepted') {
    return {
      name: wording.name,
      language: wording.language,
      fields: wording.fields,
    };
  }
  const { name, labels } = wording.translations[language];
  const fields = wording.fields.map(field => ({
    ...field,
    label: labels[field.key],
  }));
  return { name, language, fields };
}

export function describeAnswer({ translate, format }, { type }, value) {
  if (type === 'checkbox') {
    return translate(value ? 'formTerms.yes' : 'formTerms.no');
  }
  if (!value) {
    return translate('formTerms.notAnswered');
  }
  return type === 'date' ? format.toDate(value) : value;
}

/** Returns `field` for reading, with its `value` as `text` or as an `image`. */
export function describeField(locale, field, value) {
  const { key, type, label } = field;
  if (type === 'paragraph') {
    return { key, type, label };
  }
  if (type === 'signature' && value) {
    return { key, type, label, image: value };
  }
  const text =
    isSignerField(field) && !value
      ? locale.translate('formTerms.leftForSigner')
      : describeAnswer(locale, field, value);
  return { key, type, label, text };
}

function describeSignedField(locale, field, signatures) {
  const describeSignature = ({ name, signedAt, values }) => {
    if (field.type === 'signature') {
      return `${name} · ${locale.format.toDateTime(signedAt)}`;
    }
    const answer = describeAnswer(locale, field, values[field.key]);
    return signatures.length > 1 ? `${name}: ${answer}` : answer;
  };
  const { key, type, label } = field;
  return {
    key,
    type,
    label,
    text: signatures.map(describeSignature).join('\n'),
  };
}

/** Describes each field. Once signed, the signers' answers replace staff suggestions. */
export const describeForm = (locale, { fields, values, signatures }) =>
  fields.map(field =>
    isSignerField(field) && signatures.length > 0
      ? describeSignedField(locale, field, signatures)
      : describeField(locale, field, values[field.key]),
  );
