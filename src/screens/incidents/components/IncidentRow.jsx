import { useTranslation } from 'react-i18next';
import { describeIncidentType } from '../../../../rules/incidents';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { useColleagueName } from '../../../components/records/useColleagueName';
import { useSortedDate } from '../../../components/records/useSortedDate';
import { joinLines, joinText } from '../../../utils/joinText';
import { incidentType, severityAppearances } from '../incidentType';
import IncidentPills from './IncidentPills';

const IncidentRow = ({ record: incident, dateField, ...rowProps }) => {
  const { t } = useTranslation();
  const date = useSortedDate(incident, dateField);
  const reporterName = useColleagueName(
    incident.reporterId,
    incident.reporterName,
  );
  const type = describeIncidentType(t, incident.type);
  const tone = severityAppearances[incident.severity]?.tone ?? 'neutral';
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={incidentType.icon} tone={tone} />}
      title={incident.clientName}
      subtitle={joinLines(
        joinText(type ?? t('incidentTerms.title'), date),
        reporterName,
        incident.returnReason,
      )}
    >
      <IncidentPills incident={incident} />
    </ListRow>
  );
};

export default IncidentRow;
