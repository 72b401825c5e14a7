import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';

const PayerPills = ({ payer }) => {
  const { t } = useTranslation();
  if (!payer.electronicClaims) {
    return <StatusPill icon="table" label={t('payers.csvOnly')} />;
  }
  return (
    <>
      <StatusPill
        icon="file-export-outline"
        tone="brand"
        label={t('payers.electronicClaims')}
      />
      {payer.testMode && (
        <StatusPill
          icon="flask-outline"
          tone="caution"
          label={t('payers.testMode')}
        />
      )}
    </>
  );
};

export default PayerPills;
