import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import SyncPill from '../../../components/common/SyncPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, space } from '../../../styles/theme';
import FlaggedPill from './FlaggedPill';
import GpsBadge from './GpsBadge';
import ShiftTimer from './ShiftTimer';

const TimerCard = ({ shift }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <Card style={styles.card}>
      <AppText variant="label" style={styles.caption}>
        {t('shifts.clockedInAt', { time: format.toTime(shift.effectiveStart) })}
      </AppText>
      <ShiftTimer
        shift={shift}
        variant="display"
        maxFontSizeMultiplier={1.2}
        style={styles.timer}
      />
      <Row wraps style={styles.pills}>
        <GpsBadge />
        {shift.flags.length > 0 && <FlaggedPill />}
        <SyncPill record={shift} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
    borderWidth: 0,
    backgroundColor: palette.navy,
  },
  caption: { color: palette.onNavy },
  timer: { fontSize: 48, lineHeight: 56, color: palette.surface },
  pills: { justifyContent: 'center' },
});

export default TimerCard;
