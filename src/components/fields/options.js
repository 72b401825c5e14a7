import { contentLanguages, languageNames } from '../../../rules/languages';

export const toLanguageOptions = codes =>
  codes.map(value => ({ value, label: languageNames[value] }));

export const contentLanguageOptions = toLanguageOptions(contentLanguages);

/** Labels each of `values` with the text at `<keyPrefix>.<value>`. */
export const toOptions = (t, keyPrefix, values) =>
  values.map(value => ({ value, label: t(`${keyPrefix}.${value}`) }));
