import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';

const appearances = {
  waiting: { icon: 'timer-sand', tone: 'neutral' },
  sent: { icon: 'send-outline', tone: 'notice' },
  opened: { icon: 'eye-outline', tone: 'brand' },
  signed: { icon: 'check-circle-outline', tone: 'good' },
  declined: { icon: 'close-circle-outline', tone: 'bad' },
};

const SignerStatusPill = ({ status, changedAt }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <StatusPill
      label={joinText(
        t(`workflows.signerStatuses.${status}`),
        changedAt && format.toDateTime(changedAt),
      )}
      {...appearances[status]}
    />
  );
};

export default SignerStatusPill;
