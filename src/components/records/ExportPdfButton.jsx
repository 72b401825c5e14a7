import { useTranslation } from 'react-i18next';
import { useDownload } from '../../hooks/useDownload';
import IconButton from '../common/IconButton';

const ExportPdfButton = ({ url, onBeforeExport }) => {
  const { t } = useTranslation();
  const download = useDownload();
  const exportPdf = async () => {
    await onBeforeExport?.();
    await download({ url });
  };
  return (
    <IconButton
      icon="file-pdf-box"
      label={t('common.exportPdf')}
      onPress={exportPdf}
    />
  );
};

export default ExportPdfButton;
