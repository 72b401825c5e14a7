import { useTranslation } from 'react-i18next';
import { hasFlag } from '../../../../rules/shiftFlags';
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
    !shift.effectiveEnd && [
      t('shifts.stillRunning'),
      'record-circle-outline',
      'good',
    ],
    shift.status === 'ended' && [
      t('shifts.done'),
      'check-circle-outline',
      'good',
    ],
    shift.confirmedAt && [
      t('shifts.confirmed'),
      'account-check-outline',
      'good',
    ],
    isCancelled(shift) &&
      !hasFlag(shift, 'duplicate') && [t('shifts.cancelled'), 'cancel', 'bad'],
    shift.offline && [
      t('shifts.recordedOffline'),
      'cloud-off-outline',
      'neutral',
    ],
  ].filter(Boolean);

  return (
    <Row gap="xs" wraps>
      {hasUnconfirmedFlags(shift) && <FlaggedPill />}
      {pills.map(([label, icon, tone]) => (
        <StatusPill key={icon} icon={icon} tone={tone} label={label} />
      ))}
      <SyncPill record={shift} />
    </Row>
  );
};

export default ShiftPills;
