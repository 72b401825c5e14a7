import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { toastDismissed } from '../../store/toastSlice';
import { palette, radii, shadows, space, tones } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

const appearances = {
  good: { icon: 'check-circle', durationMs: 2500 },
  notice: { icon: 'information', durationMs: 4000 },
  bad: { icon: 'alert-circle', durationMs: 7000 },
};

const Toast = ({ id, tone, message }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { icon, durationMs } = appearances[tone];

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => dispatch(toastDismissed(id)), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, id, message, durationMs]);

  return (
    <Row role="alert" gap="none" style={styles.toast}>
      <Icon name={icon} size={24} color={tones[tone].color} />
      <AppText
        variant="strong"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </AppText>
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
  message: { flex: 1, paddingLeft: space.sm, paddingVertical: space.xs },
});

export default Toast;
