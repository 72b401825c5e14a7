import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import ProgressBar from '../../../components/common/ProgressBar';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { sizes } from '../../../styles/theme';

const ImportProgress = ({ progress: { step, uploadedFraction }, preview }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const isUploading = uploadedFraction < 1;
  const label = isUploading
    ? t('imports.uploading', { percent: format.toPercent(uploadedFraction) })
    : t(`imports.${step}`, {
        count: preview && preview.created + preview.updated,
      });

  return (
    <Stack gap="sm" aria-live="polite" style={styles.progress}>
      <AppText variant="strong">{label}</AppText>
      <ProgressBar
        label={label}
        progress={uploadedFraction}
        indeterminate={!isUploading}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  progress: { minHeight: sizes.touchTarget },
});

export default ImportProgress;
