import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasUnconfirmedTimes } from '../../../../rules/shiftReview';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Slot from '../../../components/common/Slot';
import HistoryCard from '../../../components/records/HistoryCard';
import RecordNotice from '../../../components/records/RecordNotice';
import RemoveRecordButton from '../../../components/records/RemoveRecordButton';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import RefusalBanner from '../../settings/components/RefusalBanner';
import ActivityList from '../../shifts/components/ActivityList';
import VisitFactsCard from '../../shifts/components/VisitFactsCard';
import { serviceLogType } from '../serviceLogType';
import EvvProblemsBanner from './EvvProblemsBanner';
import ServiceLogPills from './ServiceLogPills';
import TransferCard from './TransferCard';

/** What the editor and the read-only view share. `children` is the narrative. */
const ServiceLogLayout = ({
  log,
  shift,
  onDeleted,
  children,
  ...screenProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  return (
    <Screen
      {...screenProps}
      title={log.clientName}
      subtitle={joinText(t('serviceLogs.one'), format.toDate(log.serviceDate))}
    >
      <RefusalBanner recordIds={[shift.id, log.id]} />
      <RecordNotice record={log} />
      {log.evvProblems?.length > 0 && <EvvProblemsBanner log={log} />}
      {hasUnconfirmedTimes(shift) && !log.voidedAt && (
        <Banner
          icon="clock-edit-outline"
          message={t('serviceLogs.unconfirmedTimes')}
        />
      )}
      <VisitFactsCard
        shift={shift}
        action={
          <Button
            variant="text"
            icon="clock-edit-outline"
            label={t('serviceLogs.openVisit')}
            onPress={() =>
              navigation.navigate('Shift', { id: shift.id }, { pop: true })
            }
          />
        }
      >
        <Row gap="xs" wraps>
          <ServiceLogPills log={log} />
        </Row>
      </VisitFactsCard>
      {children}
      {(log.status === 'approved' || log.evvAttempts.length > 0) && (
        <TransferCard log={log} />
      )}
      {shift.activities.length > 0 && (
        <Card title={t('terms.labels.activities')}>
          <ActivityList activities={shift.activities} />
        </Card>
      )}
      <Slot name="serviceLog.section" log={log} shift={shift} />
      <HistoryCard record={log} />
      <RemoveRecordButton
        recordType={serviceLogType}
        record={log}
        onDeleted={onDeleted}
      />
    </Screen>
  );
};

export default ServiceLogLayout;
