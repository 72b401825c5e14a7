import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import QueryScreen from '../../components/common/QueryScreen';
import Screen from '../../components/common/Screen';
import { useFieldData } from '../../hooks/useFieldData';
import ActiveShift from './components/ActiveShift';
import { isShiftOfOccurrence } from './visitPlans';

const ActiveShiftScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useFieldData();

  const renderShift = ({ runningShifts, occurrences }) => {
    const shift = runningShifts.find(({ id }) => id === route.params.id);
    return shift ? (
      <ActiveShift
        shift={shift}
        occurrence={occurrences.find(each => isShiftOfOccurrence(shift, each))}
      />
    ) : (
      <Screen title={t('shifts.active')}>
        <EmptyState
          icon="check-circle-outline"
          tone="good"
          title={t('shifts.hasEnded')}
        >
          <Button
            label={t('schedule.viewShift')}
            onPress={() => navigation.replace('Shift', route.params)}
          />
        </EmptyState>
      </Screen>
    );
  };

  return (
    <QueryScreen title={t('shifts.active')} query={query}>
      {renderShift}
    </QueryScreen>
  );
};

export default ActiveShiftScreen;
