import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';

const FlaggedPill = () => {
  const { t } = useTranslation();
  return (
    <StatusPill
      icon="flag-outline"
      tone="caution"
      label={t('shifts.flagged')}
    />
  );
};

export default FlaggedPill;
