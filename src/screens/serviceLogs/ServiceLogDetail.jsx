import { useTranslation } from 'react-i18next';
import QueryScreen from '../../components/common/QueryScreen';
import { isEditableDraft } from '../../components/records/isEditableDraft';
import { useFieldData } from '../../hooks/useFieldData';
import { useProfile } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecord';
import ServiceLogEditor from './components/ServiceLogEditor';
import ServiceLogView from './components/ServiceLogView';
import { serviceLogType } from './serviceLogType';
import { useTransferPolling } from './useTransferPolling';

const ServiceLogDetail = ({ id }) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { data: fieldData } = useFieldData();
  const fallback = fieldData?.serviceLogs.find(each => each.id === id);
  const { data: log, ...query } = useRecord(serviceLogType, id, { fallback });
  // The device's copy of a shift includes what hasn't been sent yet.
  const shift =
    fieldData?.shifts.find(each => each.id === log?.shiftId) ?? log?.shift;
  useTransferPolling(log ? [log] : [], query);

  const renderLog = () =>
    isEditableDraft(user, log, serviceLogType) ? (
      <ServiceLogEditor key={id} log={log} shift={shift} />
    ) : (
      <ServiceLogView log={log} shift={shift} />
    );

  return (
    <QueryScreen
      title={t('serviceLogs.one')}
      query={{ ...query, data: shift && log }}
    >
      {renderLog}
    </QueryScreen>
  );
};

export default ServiceLogDetail;
