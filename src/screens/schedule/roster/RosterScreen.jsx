import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isWorkable } from '../../../../rules/occurrences';
import EmptyState from '../../../components/common/EmptyState';
import QueryScreen from '../../../components/common/QueryScreen';
import Screen from '../../../components/common/Screen';
import { usePolling } from '../../../hooks/usePolling';
import LocationGate from '../../shifts/components/LocationGate';
import { useOwnOccurrences } from '../useOwnOccurrences';
import Roster from './Roster';
import { useDuplicateArrivalCleanup } from './useDuplicateArrivalCleanup';

const REFRESH_INTERVAL_MS = 15000;

const hasOwnClockIn = ({ staffId, staffTime, shifts }) =>
  Boolean(staffTime) || shifts.some(shift => shift.staffId === staffId);

const RosterScreen = ({ occurrenceId }) => {
  const { t } = useTranslation();
  const query = useOwnOccurrences();
  const { refetch } = query;

  // Coworkers change the roster from their own devices.
  useEffect(() => {
    refetch();
  }, [refetch]);
  usePolling(refetch, useIsFocused() ? REFRESH_INTERVAL_MS : null);
  useDuplicateArrivalCleanup();

  const renderRoster = ({ occurrences }) => {
    const occurrence = occurrences.find(({ id }) => id === occurrenceId);
    return occurrence && isWorkable(occurrence) ? (
      <LocationGate
        groupId={occurrence.groupId}
        hasClockedIn={hasOwnClockIn(occurrence)}
      >
        <Roster occurrence={occurrence} />
      </LocationGate>
    ) : (
      <Screen title={t('roster.title')}>
        <EmptyState
          icon="calendar-remove-outline"
          title={t('shifts.notScheduled')}
        />
      </Screen>
    );
  };

  return (
    <QueryScreen title={t('roster.title')} query={query}>
      {renderRoster}
    </QueryScreen>
  );
};

export default RosterScreen;
