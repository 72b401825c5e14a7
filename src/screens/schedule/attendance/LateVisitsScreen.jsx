import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLateVisitsQuery } from '../../../api/scheduleApi';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Screen from '../../../components/common/Screen';
import OccurrenceRow from '../components/OccurrenceRow';
import OccurrenceSheetHost from '../details/OccurrenceSheetHost';

const LateVisitsScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useLateVisitsQuery();
  const [selectedId, setSelectedId] = useState(route.params?.occurrenceId);
  const selected = query.data?.items.find(({ id }) => id === selectedId);

  return (
    <OccurrenceSheetHost
      occurrence={selected}
      onClose={() => setSelectedId(null)}
    >
      <Screen title={t('attendance.lateToday')} scrolls={false}>
        <PagedList
          query={query}
          renderItem={occurrence => (
            <OccurrenceRow occurrence={occurrence} onSelect={setSelectedId} />
          )}
          empty={
            <EmptyState
              icon="check-all"
              tone="good"
              title={t('attendance.noneLate')}
            />
          }
        />
      </Screen>
    </OccurrenceSheetHost>
  );
};

export default LateVisitsScreen;
