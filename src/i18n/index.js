import { createInstance } from 'i18next';
import assignWith from 'lodash/assignWith';
import merge from 'lodash/merge';
import { registerNumberFormat } from '../../rules/formatter';
import { interfaceLanguages } from '../../rules/languages';
import enTerms from '../../rules/locales/en/terms.json';
import enValidation from '../../rules/locales/en/validation.json';
import esTerms from '../../rules/locales/es/terms.json';
import esValidation from '../../rules/locales/es/validation.json';
import en from './locales/en.json';
import es from './locales/es.json';

const sharedMessages = {
  en: { ...en, terms: enTerms, validation: enValidation },
  es: { ...es, terms: esTerms, validation: esValidation },
};

function getDeviceLanguage() {
  const language = Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2);
  return interfaceLanguages.includes(language) ? language : 'en';
}

/** Copies only the top-level keys that several areas add to. */
const mergeMessages = (areas, language) =>
  assignWith(
    { ...sharedMessages[language] },
    ...areas.map(area => area.messages[language]),
    (existing, added) => existing && merge({}, existing, added),
  );

export function createI18n(areas) {
  const i18n = createInstance();
  i18n.init({
    lng: getDeviceLanguage(),
    fallbackLng: 'en',
    resources: {
      en: { translation: mergeMessages(areas, 'en') },
      es: { translation: mergeMessages(areas, 'es') },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  registerNumberFormat(i18n);
  return i18n;
}
