import { useTranslation } from 'react-i18next';
import DraftEditor from '../../../components/records/client/DraftEditor';
import IncidentPills from '../components/IncidentPills';
import { incidentType } from '../incidentType';
import DeadlinesCard from '../view/DeadlinesCard';
import IncidentFields from './IncidentFields';

/** Returning a report doesn't pause its deadlines, so they can be met from here. */
const IncidentEditor = ({ record: incident }) => {
  const { t } = useTranslation();
  const isReturned = Boolean(incident.submittedAt);
  return (
    <DraftEditor
      recordType={incidentType}
      record={incident}
      typeLabel={t('incidentTerms.title')}
      pills={<IncidentPills incident={incident} hidesCountdown={isReturned} />}
      FieldsComponent={IncidentFields}
    >
      {isReturned && <DeadlinesCard incident={incident} />}
    </DraftEditor>
  );
};

export default IncidentEditor;
