import { useTranslation } from 'react-i18next';
import { getFormatter } from '../../../../rules/formatter';
import { describeIncidentType } from '../../../../rules/incidents';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import SeverityPill from '../components/SeverityPill';

const DeadlineRuleRow = ({ rule, ...rowProps }) => {
  const { name, types, severities, hours, nextWorkdayTime, countsFrom } = rule;
  const { t, i18n } = useTranslation();

  function describeLimit() {
    const start = t(`deadlineRules.starts.${countsFrom}`);
    if (!nextWorkdayTime) {
      return hours === 0
        ? t('deadlineRules.immediately')
        : t('deadlineRules.withinHours', { count: hours, start });
    }
    const time = getFormatter(i18n.language, 'UTC').toTime(
      `2000-01-01T${nextWorkdayTime}Z`,
    );
    return hours
      ? t('deadlineRules.laterOfBoth', { hours, time, start })
      : t('deadlineRules.nextWorkday', { time, start });
  }

  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={
        types.map(type => describeIncidentType(t, type)).join(', ') ||
        t('deadlineRules.everyType')
      }
    >
      <StatusPill icon="timer-sand" tone="brand" label={describeLimit()} />
      {severities.map(severity => (
        <SeverityPill key={severity} severity={severity} />
      ))}
      {severities.length === 0 && (
        <StatusPill label={t('deadlineRules.everySeverity')} />
      )}
    </ListRow>
  );
};

export default DeadlineRuleRow;
