import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';

/** Describes the date that a list is sorted by, or else the service date. */
export function useSortedDate(record, dateField) {
  const { t } = useTranslation();
  const format = useFormatter();
  const field = record[dateField] ? dateField : 'serviceDate';
  return t(`records.sortedDates.${field}`, {
    date: format.toDate(record[field]),
  });
}
