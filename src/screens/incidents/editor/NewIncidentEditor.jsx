import { toLocalDate } from '../../../../rules/time';
import NewRecordEditor from '../../../components/records/client/NewRecordEditor';
import { getNow } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import { incidentType } from '../incidentType';
import IncidentFields from './IncidentFields';

const emptyValues = {
  type: null,
  severity: null,
  occurredAt: null,
  discoveredAt: null,
  location: '',
  involvedStaff: [],
  peopleInvolved: '',
  narrative: '',
  followUp: '',
  injuries: [],
  notifications: [],
};

const NewIncidentEditor = ({ clientId }) => {
  const { user, organization } = useProfile();
  const getPreview = ({ occurredAt }) => ({
    reporterId: user.id,
    reporterName: user.displayName,
    serviceDate: toLocalDate(occurredAt ?? getNow(), organization.timezone),
    reviewers: [],
    reports: [],
  });
  return (
    <NewRecordEditor
      key={clientId}
      recordType={incidentType}
      clientId={clientId}
      emptyValues={emptyValues}
      getPreview={getPreview}
      FieldsComponent={IncidentFields}
    />
  );
};

export default NewIncidentEditor;
