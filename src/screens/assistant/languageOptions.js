import { contentLanguages, languageNames } from '../../../rules/languages';

export const languageOptions = contentLanguages.map(value => ({
  value,
  label: languageNames[value],
}));
