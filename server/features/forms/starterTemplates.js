// The wording is under `starterTemplates` in this feature's locales.
import memoize from 'lodash/memoize.js';
import { toTemplateRow } from './templates.js';

const paragraph = { type: 'paragraph' };
const staffText = { type: 'text' };
const staffNote = { type: 'text', multiline: true };
const signerText = { type: 'text', filledBy: 'signer' };
const signerNote = { ...signerText, multiline: true };
const signerChoice = { type: 'checkbox', filledBy: 'signer' };

const identityFields = {
  clientName: { ...staffText, required: true, prefill: 'displayName' },
  dob: { type: 'date', prefill: 'dob' },
};

const closingFields = {
  relationship: signerText,
  signature: { type: 'signature', filledBy: 'signer', required: true },
};

const fieldsByTemplate = {
  intake: {
    medicaidId: { ...staffText, prefill: 'medicaidId' },
    programs: { ...staffText, prefill: 'programCodes' },
    startDate: { type: 'date' },
    introduction: paragraph,
    preferredName: signerText,
    address: { ...signerText, prefill: 'address' },
    communication: { ...signerNote, prefill: 'communication' },
    allergies: { ...signerText, prefill: 'allergies' },
    medications: signerNote,
    priorities: signerNote,
    declaration: paragraph,
  },
  serviceConsent: {
    services: staffNote,
    consent: paragraph,
    rights: paragraph,
    visitRecords: paragraph,
    emergencyCare: signerChoice,
    transport: signerChoice,
    withdrawal: paragraph,
  },
  informationRelease: {
    recipient: { ...staffNote, required: true },
    purpose: { ...staffText, required: true },
    authorization: paragraph,
    supportPlans: signerChoice,
    serviceRecords: signerChoice,
    healthRecords: signerChoice,
    incidentReports: signerChoice,
    exclusions: signerNote,
    duration: paragraph,
    rights: paragraph,
  },
  emergencyContacts: {
    introduction: paragraph,
    firstContactName: {
      ...signerText,
      required: true,
      prefill: 'emergencyName',
    },
    firstContactPhone: {
      ...signerText,
      required: true,
      prefill: 'emergencyPhone',
    },
    secondContactName: signerText,
    secondContactPhone: signerText,
    doctor: signerText,
    hospital: signerText,
    permission: paragraph,
  },
  photoConsent: {
    introduction: paragraph,
    careRecord: signerChoice,
    family: signerChoice,
    printedMaterial: signerChoice,
    online: signerChoice,
    withdrawal: paragraph,
  },
};

const fieldDefaults = {
  required: false,
  filledBy: 'staff',
  multiline: false,
  prefill: null,
};

function readWording(translate, templateKey, fieldKeys) {
  const readText = key =>
    translate([
      `starterTemplates.${templateKey}.${key}`,
      `starterTemplates.shared.${key}`,
    ]);
  return {
    name: readText('name'),
    labels: Object.fromEntries(fieldKeys.map(key => [key, readText(key)])),
  };
}

function buildTemplate({ getTranslator }, templateKey) {
  const fields = {
    ...identityFields,
    ...fieldsByTemplate[templateKey],
    ...closingFields,
  };
  const fieldKeys = Object.keys(fields);
  const english = readWording(getTranslator('en'), templateKey, fieldKeys);
  const spanish = readWording(getTranslator('es'), templateKey, fieldKeys);
  return toTemplateRow({
    name: english.name,
    language: 'en',
    fields: fieldKeys.map(key => ({
      key,
      label: english.labels[key],
      ...fieldDefaults,
      ...fields[key],
    })),
    translations: { es: { ...spanish, accepted: true } },
  });
}

const buildTemplates = memoize(runtime =>
  Object.keys(fieldsByTemplate).map(key => buildTemplate(runtime, key)),
);

export const addStarterTemplates = ({ orgStore, runtime }) =>
  orgStore.formTemplates.insertMany(buildTemplates(runtime));
