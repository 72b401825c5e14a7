import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import ProgressBar from '../../../components/common/ProgressBar';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { sizes } from '../../../styles/theme';

const ImportProgress = ({ progress: { step, fraction, ...counts } }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const label = t(`imports.steps.${step}`, {
    ...counts,
    percent: format.toPercent(fraction ?? 0),
  });

  return (
    <Stack gap="sm" style={styles.progress}>
      <AppText variant="strong" isNumeric>
        {label}
      </AppText>
      <ProgressBar
        label={label}
        progress={fraction ?? 0}
        indeterminate={fraction === null}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  progress: { minHeight: sizes.touchTarget },
});

export default ImportProgress;
