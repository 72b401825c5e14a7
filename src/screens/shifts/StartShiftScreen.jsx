import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import QueryScreen from '../../components/common/QueryScreen';
import Screen from '../../components/common/Screen';
import { useFieldData } from '../../hooks/useFieldData';
import ClockInForm from './components/ClockInForm';
import LocationGate from './components/LocationGate';
import { findVisitPlan } from './visitPlans';

/** The params are `occurrenceId`, or `clientId` and `serviceId` if unscheduled. */
const StartShiftScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useFieldData();

  const renderVisit = fieldData => {
    const { visit, occurrence } = findVisitPlan(fieldData, route.params);
    return visit ? (
      <LocationGate>
        <ClockInForm visit={visit} occurrence={occurrence} />
      </LocationGate>
    ) : (
      <Screen title={t('shifts.start')}>
        <EmptyState
          icon="calendar-remove-outline"
          title={t('shifts.notScheduled')}
        />
      </Screen>
    );
  };

  return (
    <QueryScreen title={t('shifts.start')} query={query}>
      {renderVisit}
    </QueryScreen>
  );
};

export default StartShiftScreen;
