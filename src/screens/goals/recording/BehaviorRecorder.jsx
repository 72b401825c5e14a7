import { useTranslation } from 'react-i18next';
import { intensityLevels } from '../../../../rules/goals';
import { toOptions } from '../../../components/fields/options';
import TapRecorder from './TapRecorder';

const BehaviorRecorder = ({ behavior, entries, onRecord }) => {
  const { t } = useTranslation();
  const count = entries.length;
  return (
    <TapRecorder
      title={behavior.name}
      instructions={behavior.instructions}
      options={toOptions(t, 'goalTerms.intensities', intensityLevels)}
      hasEntries={count > 0}
      summary={
        count > 0
          ? t('goals.soFar', { result: t('goalTerms.times', { count }) })
          : t('behaviors.tapHint')
      }
      onRecord={onRecord}
    />
  );
};

export default BehaviorRecorder;
