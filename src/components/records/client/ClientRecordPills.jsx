import { useTranslation } from 'react-i18next';
import StatusPill from '../../common/StatusPill';
import SyncPill from '../../common/SyncPill';
import RecordStatusPill from '../RecordStatusPill';

const ClientRecordPills = ({ record, statusPill, children }) => {
  const { t } = useTranslation();
  return (
    <>
      {statusPill || <RecordStatusPill record={record} />}
      {children}
      {record.aiGenerated && (
        <StatusPill
          icon="creation"
          tone="assist"
          label={t('clientRecords.aiGenerated')}
        />
      )}
      <SyncPill record={record} />
    </>
  );
};

export default ClientRecordPills;
