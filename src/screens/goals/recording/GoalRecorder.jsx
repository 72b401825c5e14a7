import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import {
  describeGoalEntry,
  describeGoalTarget,
  describeGoalValue,
  promptLevels,
} from '../../../../rules/goals';
import { useLocale } from '../../../hooks/useLocale';
import TapRecorder from './TapRecorder';

const toIncrement = value => ({ value, icon: 'plus' });

// A zero says that the goal was offered and not done, unlike no entry at all.
const optionsByMeasure = {
  done: [
    { value: 1, icon: 'check' },
    { value: 0, icon: 'close' },
  ],
  prompting: promptLevels.map(value => ({ value })).reverse(),
  count: [toIncrement(1), { value: 0 }],
  minutes: [...[1, 5, 10, 15, 30].map(toIncrement), { value: 0 }],
};

const GoalRecorder = ({ goal, entries, onRecord }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { measure } = goal;
  const describeValue = value => describeGoalEntry(locale, measure, value);

  function describeEntries() {
    const total = sumBy(entries, 'value');
    if (measure === 'done') {
      return t('goals.doneOfTries', { done: total, tries: entries.length });
    }
    return measure === 'prompting'
      ? entries.map(entry => describeValue(entry.value)).join(', ')
      : describeGoalValue(locale, measure, total);
  }

  return (
    <TapRecorder
      title={goal.outcome}
      instructions={goal.instructions}
      options={optionsByMeasure[measure].map(option => ({
        ...option,
        label: describeValue(option.value),
      }))}
      hasEntries={entries.length > 0}
      summary={
        entries.length > 0
          ? t('goals.soFar', { result: describeEntries() })
          : describeGoalTarget(locale, goal)
      }
      onRecord={onRecord}
    />
  );
};

export default GoalRecorder;
