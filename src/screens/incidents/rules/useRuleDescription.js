import { useTranslation } from 'react-i18next';
import { describeIncidentType } from '../../../../rules/incidents';
import { toInstant } from '../../../../rules/time';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';

// Any date with no clock change will do, to format a time of day.
const REFERENCE_DATE = '2000-01-03';

/** Returns functions that put a deadline rule into words. */
export function useRuleDescription() {
  const { t } = useTranslation();
  const format = useFormatter();
  const { timezone } = useProfile().organization;

  return {
    describeLimit({ hours, nextWorkdayTime, countsFrom = 'discovery' }) {
      const start = t(`deadlineRules.starts.${countsFrom}`);
      if (!nextWorkdayTime) {
        return hours === 0
          ? t('deadlineRules.immediately')
          : t('deadlineRules.withinHours', { count: hours, start });
      }
      const time = format.toTime(
        toInstant(REFERENCE_DATE, nextWorkdayTime, timezone),
      );
      return hours
        ? t('deadlineRules.laterOfBoth', { hours, time, start })
        : t('deadlineRules.nextWorkday', { time, start });
    },

    describeTypes: ({ types }) =>
      types.map(type => describeIncidentType(t, type)).join(', ') ||
      t('deadlineRules.everyType'),
  };
}
