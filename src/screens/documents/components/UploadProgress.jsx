import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, radii } from '../../../styles/theme';

const UploadProgress = ({ upload: { fileName, progress, cancel } }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const statusText =
    progress < 1
      ? t('documents.uploading', { percent: format.toPercent(progress) })
      : t('documents.checking');

  return (
    <Card title={fileName} icon="file-upload-outline">
      <View style={styles.track}>
        <ProgressBar
          aria-label={statusText}
          progress={progress}
          style={styles.track}
        />
      </View>
      <Row isSpread>
        <AppText variant="caption" isNumeric>
          {statusText}
        </AppText>
        <Button variant="text" label={t('common.cancel')} onPress={cancel} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: palette.brandTint,
  },
});

export default UploadProgress;
