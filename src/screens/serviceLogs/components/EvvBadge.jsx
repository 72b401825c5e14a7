import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';

const appearances = {
  not_sent: { icon: 'minus-circle-outline', tone: 'neutral' },
  queued: { icon: 'timer-sand', tone: 'notice' },
  sent: { icon: 'send-outline', tone: 'notice' },
  accepted: { icon: 'shield-check-outline', tone: 'good' },
  rejected: { icon: 'shield-alert-outline', tone: 'bad' },
};

const EvvBadge = ({ evvStatus }) => {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`terms.evvStatuses.${evvStatus}`)}
      {...appearances[evvStatus]}
    />
  );
};

export default EvvBadge;
