import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';

const ClaimFormatPill = ({ payer }) => {
  const { t } = useTranslation();
  return payer.electronicClaims ? (
    <StatusPill
      icon="file-export-outline"
      tone="brand"
      label={t('payers.electronicClaims')}
    />
  ) : (
    <StatusPill icon="table" label={t('payers.csvOnly')} />
  );
};

export default ClaimFormatPill;
