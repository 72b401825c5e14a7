import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { radii, space, tones } from '../../../styles/theme';

const AssistantProgress = ({ request, label }) => {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.progress}>
      <ActivityIndicator aria-hidden color={tones.assist.color} />
      <Stack fills>
        <AppText role="status" variant="strong" tone="assist">
          {label}
        </AppText>
      </Stack>
      <Button
        variant="text"
        label={t('common.cancel')}
        disabled={!request.isRunning}
        onPress={request.cancel}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  progress: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radii.md,
    backgroundColor: tones.assist.tint,
  },
});

export default AssistantProgress;
