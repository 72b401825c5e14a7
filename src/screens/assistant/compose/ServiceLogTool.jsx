import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useDownload } from '../../../hooks/useDownload';
import { serviceLogType } from '../../serviceLogs/serviceLogType';
import DraftTool from './DraftTool';

const ServiceLogTool = ({ log, form, sendChanges, onGenerated }) => {
  const { t } = useTranslation();
  const download = useDownload();

  async function exportDraft() {
    await sendChanges();
    await download({ url: `${serviceLogType.path}/${log.id}/pdf` });
  }

  return (
    <>
      <DraftTool
        type="service_log"
        record={log}
        getTypedText={() => form.getValues('narrative')}
        sendChanges={sendChanges}
        onGenerated={onGenerated}
      />
      {log.aiGenerated && (
        <Button
          variant="secondary"
          icon="file-pdf-box"
          label={t('common.exportPdf')}
          onPress={exportDraft}
        />
      )}
    </>
  );
};

export default ServiceLogTool;
