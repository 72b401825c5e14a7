import { useTranslation } from 'react-i18next';
import { useFormatter } from './useFormatter';

/** Returns the `{ translate, format }` that the describing functions of `rules/` take. */
export const useLocale = () => ({
  translate: useTranslation().t,
  format: useFormatter(),
});
