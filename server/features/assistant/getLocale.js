import { getFormatter } from '../../../rules/formatter.js';

/** Returns `{ translate, format }`, by default in the caller's own language. */
export const getLocale = (
  { runtime, actor, organization },
  language = actor.language,
) => ({
  translate: runtime.getTranslator(language),
  format: getFormatter(language, organization.timezone),
});
