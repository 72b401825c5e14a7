import { useTranslation } from 'react-i18next';
import { getDisplayStatus } from '../../../../rules/statusTransitions';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Slot from '../../../components/common/Slot';
import ExportPdfButton from '../../../components/records/ExportPdfButton';
import ReviewBar from '../../../components/records/ReviewBar';
import { usePermission } from '../../../hooks/useProfile';
import { serviceLogType } from '../serviceLogType';
import ServiceLogLayout from './ServiceLogLayout';

const ServiceLogView = ({ log, shift }) => {
  const { t } = useTranslation();
  const isReviewer = usePermission(serviceLogType.reviewPermission);
  const awaitsReview = getDisplayStatus(log) === 'submitted' && !log.syncState;

  return (
    <ServiceLogLayout
      log={log}
      shift={shift}
      actions={
        !log.syncState && (
          <ExportPdfButton url={`/service-logs/${log.id}/pdf`} />
        )
      }
      footer={
        isReviewer &&
        awaitsReview && <ReviewBar recordType={serviceLogType} record={log} />
      }
    >
      <Card title={t('terms.labels.narrative')}>
        <AppText selectable>{log.narrative}</AppText>
        <Slot name="record.textTool" recordType={serviceLogType} record={log} />
      </Card>
    </ServiceLogLayout>
  );
};

export default ServiceLogView;
