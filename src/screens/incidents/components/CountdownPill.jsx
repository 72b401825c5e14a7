import { useTranslation } from 'react-i18next';
import { countMinutes } from '../../../../rules/time';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';

const CountdownPill = ({ dueAt }) => {
  const { t } = useTranslation();
  const minutesLeft = countMinutes(useNow(), dueAt);
  const duration = useFormatter().toDuration(Math.abs(minutesLeft));
  return minutesLeft < 0 ? (
    <StatusPill
      icon="timer-alert-outline"
      tone="bad"
      label={t('incidents.overdueBy', { duration })}
    />
  ) : (
    <StatusPill
      icon="timer-sand"
      tone="caution"
      label={t('incidents.dueIn', { duration })}
    />
  );
};

export default CountdownPill;
