import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import PeriodPicker from '../../../components/fields/PeriodPicker';
import { useDownload } from '../../../hooks/useDownload';
import { usePeriodChoice } from '../../../hooks/usePeriodChoice';

const presetNames = ['previousQuarter', 'thisQuarter', 'year'];

const AuditPacketSheet = ({ clientId, onClose }) => {
  const { t } = useTranslation();
  const download = useDownload();
  const choice = usePeriodChoice(presetNames);
  const exportPacket = () =>
    download({
      url: `/clients/${clientId}/audit-packet`,
      params: choice.period,
    });

  return (
    <Sheet
      title={t('auditPacket.title')}
      onClose={onClose}
      footer={
        <Button
          icon="file-pdf-box"
          label={t('common.exportPdf')}
          disabled={Boolean(choice.error)}
          onPress={exportPacket}
        />
      }
    >
      <AppText>{t('auditPacket.message')}</AppText>
      <PeriodPicker choice={choice} />
    </Sheet>
  );
};

export default AuditPacketSheet;
