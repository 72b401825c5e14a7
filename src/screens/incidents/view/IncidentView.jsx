import { useTranslation } from 'react-i18next';
import { listIncidentFacts } from '../../../../rules/incidents';
import { getDisplayStatus } from '../../../../rules/statusTransitions';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import FactList from '../../../components/common/FactList';
import Slot from '../../../components/common/Slot';
import ClientRecordLayout from '../../../components/records/client/ClientRecordLayout';
import ExportPdfButton from '../../../components/records/ExportPdfButton';
import { useLocale } from '../../../hooks/useLocale';
import { usePermission } from '../../../hooks/useProfile';
import { useSendAction } from '../../../hooks/useSendAction';
import IncidentPills from '../components/IncidentPills';
import InjuryList from '../components/InjuryList';
import NotificationsCard from '../components/NotificationsCard';
import { incidentType } from '../incidentType';
import DeadlinesCard from './DeadlinesCard';
import FollowUpCard from './FollowUpCard';
import IncidentReviewBar from './IncidentReviewBar';

const IncidentView = ({ record: incident }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const sendAction = useSendAction(incidentType, incident.id);
  const isSent = !incident.syncState;
  const canReview =
    usePermission(incidentType.reviewPermission) &&
    isSent &&
    ['submitted', 'reviewed'].includes(getDisplayStatus(incident));
  const addNotification = notification =>
    sendAction('notifications', notification);

  return (
    <ClientRecordLayout
      recordType={incidentType}
      record={incident}
      typeLabel={t('incidentTerms.title')}
      pills={<IncidentPills incident={incident} hidesCountdown />}
      actions={
        isSent && <ExportPdfButton url={`/incidents/${incident.id}/pdf`} />
      }
      footer={canReview && <IncidentReviewBar incident={incident} />}
    >
      <DeadlinesCard incident={incident} />
      <Card>
        <FactList facts={listIncidentFacts(locale, incident)} />
      </Card>
      <Card title={t('incidentTerms.labels.narrative')} icon="text-long">
        <AppText selectable>{incident.narrative}</AppText>
        <Slot
          name="record.textTool"
          recordType={incidentType}
          record={incident}
        />
      </Card>
      {incident.injuries.length > 0 && (
        <Card
          title={t('incidentTerms.labels.injuries')}
          icon="bandage"
          tone="bad"
        >
          <InjuryList injuries={incident.injuries} />
        </Card>
      )}
      <NotificationsCard
        clientId={incident.clientId}
        notifications={incident.notifications}
        onAdd={isSent && !incident.voidedAt ? addNotification : undefined}
      />
      <FollowUpCard incident={incident} canAddTask={canReview} />
    </ClientRecordLayout>
  );
};

export default IncidentView;
