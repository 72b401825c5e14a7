import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ProgressBar from '../../../components/common/ProgressBar';
import Row from '../../../components/common/Row';
import { useFormatter } from '../../../hooks/useFormatter';

const UploadProgress = ({ upload: { fileName, progress, cancel } }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const statusText =
    progress < 1
      ? t('documents.uploading', { percent: format.toPercent(progress) })
      : t('documents.checking');

  return (
    <Card title={fileName} icon="file-upload-outline">
      <ProgressBar label={statusText} progress={progress} />
      <Row isSpread>
        <AppText variant="caption" isNumeric>
          {statusText}
        </AppText>
        <Button variant="text" label={t('common.cancel')} onPress={cancel} />
      </Row>
    </Card>
  );
};

export default UploadProgress;
