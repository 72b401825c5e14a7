import { useTranslation } from 'react-i18next';
import { getFormatter } from '../../rules/formatter';
import { useProfile } from './useProfile';

/** Returns the formatter for the user's language and the organization's zone. */
export function useFormatter() {
  const { i18n } = useTranslation();
  return getFormatter(i18n.language, useProfile().organization.timezone);
}
