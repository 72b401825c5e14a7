import { useTranslation } from 'react-i18next';
import { isVisit } from '../../../../rules/occurrences';
import {
  getOverrunAlertTime,
  getStartAlertTime,
} from '../../../../rules/tracking';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';
import { useScheduledAlerts } from '../../../hooks/useScheduledAlerts';
import { isShiftOfOccurrence } from '../../shifts/visitPlans';

/** Alerts the user before each visit, and when one runs past its planned end. */
const ShiftAlerts = () => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { data: fieldData } = useFieldData();

  const buildStartAlert = occurrence => ({
    id: `${occurrence.id}:start`,
    at: getStartAlertTime(occurrence),
    title: t('alerts.startTitle', { time: format.toTime(occurrence.start) }),
    body: t('alerts.startBody'),
  });

  const buildOverrunAlert = occurrence => ({
    id: `${occurrence.id}:overrun`,
    at: getOverrunAlertTime(occurrence),
    title: t('alerts.overrunTitle'),
    body: t('alerts.overrunBody', { time: format.toTime(occurrence.end) }),
  });

  const buildAlerts = occurrence => {
    const isOfOccurrence = shift => isShiftOfOccurrence(shift, occurrence);
    if (fieldData.runningShifts.some(isOfOccurrence)) {
      return [buildOverrunAlert(occurrence)];
    }
    return fieldData.shifts.some(isOfOccurrence)
      ? []
      : [buildStartAlert(occurrence)];
  };

  useScheduledAlerts(
    'shifts',
    fieldData?.occurrences.filter(isVisit).flatMap(buildAlerts),
  );
  return null;
};

export default ShiftAlerts;
