import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { toastDismissed } from '../../store/toastSlice';
import { palette, radii, shadows, space } from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import IconTile from './IconTile';
import Row from './Row';
import Stack from './Stack';

const appearances = {
  good: { icon: 'check', durationMs: 2500 },
  notice: { icon: 'information-outline', durationMs: 4000 },
  bad: { icon: 'alert-circle-outline', durationMs: 7000 },
};

const Toast = ({ id, tone, message }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { icon, durationMs } = appearances[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(toastDismissed(id)), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, id, message, durationMs]);

  return (
    <Row role="alert" gap="md" style={styles.toast}>
      <IconTile icon={icon} tone={tone} size={34} />
      <Stack fills>
        <AppText variant="strong">{message}</AppText>
      </Stack>
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        onPress={() => dispatch(toastDismissed(id))}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: 460,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    boxShadow: shadows.raised,
  },
});

export default Toast;
