import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { radii, space, tones } from '../../../styles/theme';

/** The button that starts `request`, or its progress, or why it can't start. */
const AssistantAction = ({ request, label, progressLabel, onPress }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (request.isRunning) {
    return (
      <Row gap="md" style={styles.progress}>
        <ActivityIndicator aria-hidden color={tones.assist.color} />
        <Stack fills>
          <AppText role="status" variant="strong" tone="assist">
            {progressLabel}
          </AppText>
        </Stack>
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={request.cancel}
        />
      </Row>
    );
  }
  return isOnline ? (
    <Button
      variant="assistant"
      icon="creation"
      label={label}
      onPress={onPress}
    />
  ) : (
    <Banner
      tone="caution"
      icon="cloud-off-outline"
      title={t('assistant.offline')}
    />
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

export default AssistantAction;
