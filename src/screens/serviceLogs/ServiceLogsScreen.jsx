import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import RecordListScreen from '../../components/records/RecordListScreen';
import { useRecordList } from '../../components/records/useRecordList';
import ServiceLogRow from './components/ServiceLogRow';
import ServiceLogDetail from './ServiceLogDetail';
import { serviceLogType } from './serviceLogType';
import { useTransferPolling } from './useTransferPolling';

const ServiceLogsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const list = useRecordList(serviceLogType);
  useTransferPolling(list.items, list.query);

  return (
    <RecordListScreen
      recordType={serviceLogType}
      list={list}
      RowComponent={ServiceLogRow}
      DetailComponent={ServiceLogDetail}
      emptyAction={
        <Button
          label={t('serviceLogs.emptyAction')}
          onPress={() => navigation.popTo('Home')}
        />
      }
    />
  );
};

export default ServiceLogsScreen;
