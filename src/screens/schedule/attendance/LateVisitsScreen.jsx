import { useTranslation } from 'react-i18next';
import { useLateVisitsQuery } from '../../../api/scheduleApi';
import OccurrenceListScreen from '../components/OccurrenceListScreen';

const LateVisitsScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useLateVisitsQuery();
  return (
    <OccurrenceListScreen
      title={t('attendance.lateToday')}
      emptyTitle={t('attendance.noneLate')}
      query={query}
      initialId={route.params?.occurrenceId}
    />
  );
};

export default LateVisitsScreen;
