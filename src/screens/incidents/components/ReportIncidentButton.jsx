import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useStartRecord } from '../../../components/records/client/useStartRecord';
import { incidentType } from '../incidentType';

const ReportIncidentButton = ({ shift: { clientId } }) => {
  const { t } = useTranslation();
  const startIncident = useStartRecord(incidentType);
  return (
    <Button
      variant="danger"
      icon={incidentType.icon}
      label={t('incidents.create')}
      onPress={() => startIncident({ clientId })}
    />
  );
};

export default ReportIncidentButton;
