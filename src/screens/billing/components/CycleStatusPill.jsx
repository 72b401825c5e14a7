import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';

const appearances = {
  open: { icon: 'lock-open-variant-outline', tone: 'notice' },
  locked: { icon: 'lock-outline', tone: 'caution' },
  exported: { icon: 'check-circle-outline', tone: 'good' },
};

const CycleStatusPill = ({ status }) => {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`billing.statuses.${status}`)}
      {...appearances[status]}
    />
  );
};

export default CycleStatusPill;
