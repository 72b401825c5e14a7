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

  const renderShift = ({ shifts, occurrences }) => {
    const shift = shifts.find(({ id }) => id === route.params.id);
    return shift && !shift.effectiveEnd ? (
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
          {shift ? (
            <Button
              label={t('schedule.viewShift')}
              onPress={() => navigation.replace('Shift', route.params)}
            />
          ) : (
            <Button
              label={t('serviceLogs.emptyAction')}
              onPress={() => navigation.popTo('Home')}
            />
          )}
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
