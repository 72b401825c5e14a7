import { useTranslation } from 'react-i18next';
import { COVER_NOTICE_DAYS } from '../../../rules/occurrences';
import { useUncoveredVisitsQuery } from '../../api/scheduleApi';
import OccurrenceListScreen from './components/OccurrenceListScreen';

const UncoveredVisitsScreen = () => {
  const { t } = useTranslation();
  const query = useUncoveredVisitsQuery();
  return (
    <OccurrenceListScreen
      title={t('schedule.uncovered')}
      subtitle={t('schedule.uncoveredPeriod', { days: COVER_NOTICE_DAYS })}
      emptyTitle={t('schedule.noneUncovered')}
      query={query}
      showsDates
    />
  );
};

export default UncoveredVisitsScreen;
