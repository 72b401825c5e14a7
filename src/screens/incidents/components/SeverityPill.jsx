import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';
import { severityAppearances } from '../incidentType';

const SeverityPill = ({ severity }) => {
  const { t } = useTranslation();
  return severity ? (
    <StatusPill
      label={t(`incidentTerms.severities.${severity}`)}
      {...severityAppearances[severity]}
    />
  ) : null;
};

export default SeverityPill;
