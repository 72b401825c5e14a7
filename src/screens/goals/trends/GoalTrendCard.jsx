import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import {
  describeGoalProgress,
  describeGoalTarget,
  describeGoalValue,
  promptLevels,
} from '../../../../rules/goals';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { useLocale } from '../../../hooks/useLocale';
import { joinText } from '../../../utils/joinText';
import { goalAppearance } from '../appearances';
import DailyChart from './DailyChart';

const SECTION_COUNT = 4;

/** Returns evenly spaced `{ value, label }` ticks that span the days and the target. */
function getTicks({ translate, format }, { measure, target, days }) {
  if (measure === 'prompting') {
    return promptLevels.map(value => ({
      value,
      label: translate(`trends.promptTicks.${value}`),
    }));
  }
  const isPercent = measure === 'done';
  const maximum = isPercent
    ? 100
    : Math.max(target, ...days.map(day => day.value));
  const step = Math.ceil(maximum / SECTION_COUNT);
  return range(0, step * (SECTION_COUNT + 1), step).map(value => ({
    value,
    label: isPercent ? format.toPercent(value / 100) : format.toNumber(value),
  }));
}

const GoalTrendCard = ({ goal, period }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const describeValue = value => describeGoalValue(locale, goal.measure, value);
  const hasData = goal.days.length > 0;
  return (
    <Card title={goal.outcome} {...goalAppearance}>
      <AppText variant="caption">
        {joinText(
          !goal.active && t('goals.retired'),
          describeGoalProgress(locale, goal),
          hasData && t('goals.average', { value: describeValue(goal.average) }),
        )}
      </AppText>
      {hasData && (
        <DailyChart
          name={goal.outcome}
          days={goal.days}
          period={period}
          ticks={getTicks(locale, goal)}
          target={goal.target}
          targetLabel={describeGoalTarget(locale, goal)}
          describeValue={describeValue}
        />
      )}
    </Card>
  );
};

export default GoalTrendCard;
