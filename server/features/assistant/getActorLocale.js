import { getFormatter } from '../../../rules/formatter.js';

/** Returns `{ translate, format }` in the caller's own language. */
export const getActorLocale = ({ runtime, actor, organization }) => ({
  translate: runtime.getTranslator(actor.language),
  format: getFormatter(actor.language, organization.timezone),
});
