/** Languages of the staff interface. */
export const interfaceLanguages = ['en', 'es'];

/** Languages of drafts, forms and mail to families, each under its own name. */
export const languageNames = {
  en: 'English',
  es: 'Español',
  vi: 'Tiếng Việt',
  zh: '中文',
  ru: 'Русский',
  tl: 'Tagalog',
  ht: 'Kreyòl ayisyen',
};

export const contentLanguages = Object.keys(languageNames);
