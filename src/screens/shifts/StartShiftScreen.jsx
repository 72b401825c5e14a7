import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import QueryScreen from '../../components/common/QueryScreen';
import Screen from '../../components/common/Screen';
import { useFieldData } from '../../hooks/useFieldData';
import ClockInForm from './components/ClockInForm';
import LocationGate from './components/LocationGate';
import { toVisit } from './visitPlans';

const StartShiftScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useFieldData();

  const renderVisit = ({ occurrences }) => {
    const occurrence = occurrences.find(
      ({ id }) => id === route.params?.occurrenceId,
    );
    return occurrence ? (
      <LocationGate>
        <ClockInForm
          visit={toVisit(occurrence, occurrence.clients[0])}
          occurrence={occurrence}
        />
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
