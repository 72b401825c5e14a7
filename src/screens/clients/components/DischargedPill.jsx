import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';

const DischargedPill = ({ client }) => {
  const { t } = useTranslation();
  const date = useFormatter().toDate(client.dischargedOn);
  return (
    <StatusPill
      icon="account-arrow-right-outline"
      tone="caution"
      label={t('clients.dischargedOn', { date })}
    />
  );
};

export default DischargedPill;
