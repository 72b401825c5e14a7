import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';

/** Says why a record was voided or returned. */
const RecordNotice = ({ record }) => {
  const { t } = useTranslation();
  if (record.voidedAt) {
    return (
      <Banner
        tone="bad"
        icon="cancel"
        title={t('records.voided')}
        message={record.voidReason}
      />
    );
  }
  return record.returnReason ? (
    <Banner
      tone="caution"
      icon="undo-variant"
      title={t('records.returnedTitle')}
      message={record.returnReason}
    />
  ) : null;
};

export default RecordNotice;
