import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Touchable from '../../../components/common/Touchable';
import { useFieldData } from '../../../hooks/useFieldData';
import { palette, sizes, space } from '../../../styles/theme';
import { isShiftOfOccurrence } from '../visitPlans';
import ShiftTimer from './ShiftTimer';

/** Leads back to the running shift from every other screen. */
const RunningShiftBar = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const route = useRoute();
  const { runningShifts = [], occurrences } = useFieldData().data ?? {};
  const shift = runningShifts.at(-1);
  const group =
    shift?.groupId &&
    occurrences.find(occurrence => isShiftOfOccurrence(shift, occurrence));
  const isOnRoster =
    route.name === 'Roster' && route.params?.occurrenceId === group?.id;
  if (!shift || !isFocused || route.name === 'ActiveShift' || isOnRoster) {
    return null;
  }
  const label = group
    ? t('shifts.runningGroup')
    : t('shifts.runningWith', { name: shift.clientName });
  const target = group
    ? ['Roster', { occurrenceId: group.id }]
    : ['ActiveShift', { id: shift.id }];

  return (
    <Touchable
      onPress={() => navigation.navigate(...target, { pop: true })}
      style={styles.bar}
    >
      <Icon name="record-circle-outline" color={palette.surface} />
      <AppText
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.text, styles.label]}
      >
        {label}
      </AppText>
      <ShiftTimer
        aria-hidden
        maxFontSizeMultiplier={1.4}
        shift={shift}
        variant="strong"
        style={styles.text}
      />
      <Icon name="chevron-right" color={palette.surface} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.lg,
    backgroundColor: palette.good,
  },
  text: { color: palette.surface },
  label: { flex: 1 },
});

export default RunningShiftBar;
