import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import AppText from '../../../components/common/AppText';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { radii, sizes } from '../../../styles/theme';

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
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          progress={uploadedFraction}
          indeterminate={!isUploading}
          style={styles.bar}
        />
      </View>
    </Stack>
  );
};

const styles = StyleSheet.create({
  progress: { minHeight: sizes.touchTarget },
  bar: { height: 8, borderRadius: radii.pill },
});

export default ImportProgress;
