import { useTranslation } from 'react-i18next';
import { severities } from '../../../../rules/incidents';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import StatusPill from '../../../components/common/StatusPill';
import { usePermission } from '../../../hooks/useProfile';
import {
  incidentType,
  severityAppearances,
} from '../../incidents/incidentType';
import WeeklyChart from './WeeklyChart';

const IncidentTrendCard = ({
  incidents: { count, countsBySeverity, weeks },
}) => {
  const { t } = useTranslation();
  const isReviewer = usePermission(incidentType.reviewPermission);
  const title = t(isReviewer ? 'incidents.title' : 'trends.ownIncidents');
  return (
    <Card title={title} icon={incidentType.icon} tone="bad">
      {count === 0 ? (
        <AppText variant="caption">{t('goalTerms.noData')}</AppText>
      ) : (
        <>
          <Row gap="xs" wraps>
            {severities
              .filter(severity => severity in countsBySeverity)
              .map(severity => (
                <StatusPill
                  key={severity}
                  {...severityAppearances[severity]}
                  label={`${t(`incidentTerms.severities.${severity}`)}: ${countsBySeverity[severity]}`}
                />
              ))}
          </Row>
          <WeeklyChart subject={title} weeks={weeks} tone="bad" />
        </>
      )}
    </Card>
  );
};

export default IncidentTrendCard;
