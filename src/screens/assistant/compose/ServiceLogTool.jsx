import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../../hooks/useDraftActions';
import { useFlushRecord } from '../../../hooks/useFlushRecord';
import { serviceLogType } from '../../serviceLogs/serviceLogType';
import DraftTool from './DraftTool';

const ServiceLogTool = ({ log, form }) => {
  const { t } = useTranslation();
  const { updateDraft } = useDraftActions(serviceLogType);
  const flushRecord = useFlushRecord();

  async function sendChanges() {
    await form.createSubmitHandler((values, edit) => updateDraft(log, edit))();
    await flushRecord(log.id);
  }

  return (
    <DraftTool
      type="service_log"
      record={log}
      placeholder={t('assistant.compose.logPlaceholder')}
      getTypedText={() => form.getValues('narrative')}
      sendChanges={sendChanges}
    />
  );
};

export default ServiceLogTool;
