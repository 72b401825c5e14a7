import { useTranslation } from 'react-i18next';
import {
  hasUnconfirmedFlags,
  isCancelled,
} from '../../../../rules/shiftReview';
import Row from '../../../components/common/Row';
import StatusPill from '../../../components/common/StatusPill';
import SyncPill from '../../../components/common/SyncPill';
import FlaggedPill from './FlaggedPill';

const ShiftPills = ({ shift }) => {
  const { t } = useTranslation();
  const pills = [
    !shift.effectiveEnd && ['stillRunning', 'record-circle-outline', 'good'],
    shift.status === 'ended' && ['done', 'check-circle-outline', 'good'],
    shift.confirmedAt && ['confirmed', 'account-check-outline', 'good'],
    isCancelled(shift) && ['cancelled', 'cancel', 'bad'],
    shift.offline && ['recordedOffline', 'cloud-off-outline', 'neutral'],
  ].filter(Boolean);

  return (
    <Row gap="xs" wraps>
      {hasUnconfirmedFlags(shift) && <FlaggedPill />}
      {pills.map(([key, icon, tone]) => (
        <StatusPill
          key={key}
          icon={icon}
          tone={tone}
          label={t(`shifts.${key}`)}
        />
      ))}
      <SyncPill record={shift} />
    </Row>
  );
};

export default ShiftPills;
