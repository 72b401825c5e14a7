import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';
import { joinText } from '../../../utils/joinText';
import { statusAppearances } from '../describeOccurrence';

const outcomeAppearances = {
  ...statusAppearances,
  onTime: statusAppearances.done,
  absent: { tone: 'caution', icon: 'account-off-outline' },
  covered: { tone: 'neutral', icon: 'account-multiple-outline' },
  unscheduled: { tone: 'notice', icon: 'calendar-question-outline' },
};

const OutcomePill = ({ outcome, count }) => {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={joinText(t(`scheduleTerms.outcomes.${outcome}`), count)}
      {...outcomeAppearances[outcome]}
    />
  );
};

export default OutcomePill;
