import { useTranslation } from 'react-i18next';
import { useDownload } from '../../hooks/useDownload';
import IconButton from '../common/IconButton';

const ExportPdfButton = ({ url }) => {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <IconButton
      icon="file-pdf-box"
      label={t('common.exportPdf')}
      onPress={() => download({ url })}
    />
  );
};

export default ExportPdfButton;
