import { useTranslation } from 'react-i18next';
import { useOccurrenceQuery } from '../../api/scheduleApi';
import QueryScreen from '../../components/common/QueryScreen';
import VisitEntryForm from './components/VisitEntryForm';

/** With no `assignmentId`, the visit is an unscheduled one. */
const EnterVisitScreen = ({ assignmentId, occurrenceStart }) => {
  const { t } = useTranslation();
  const query = useOccurrenceQuery(
    { assignmentId, occurrenceStart },
    { skip: !assignmentId },
  );
  return assignmentId ? (
    <QueryScreen title={t('visitEntry.title')} query={query}>
      {occurrence => (
        <VisitEntryForm key={occurrence.id} occurrence={occurrence} />
      )}
    </QueryScreen>
  ) : (
    <VisitEntryForm />
  );
};

export default EnterVisitScreen;
