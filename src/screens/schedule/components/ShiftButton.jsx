import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';

function chooseAction({ id: occurrenceId, groupId, shifts, endDate }, today) {
  const shift = shifts.at(-1);
  if (groupId) {
    return {
      labelKey: 'roster.open',
      icon: 'account-group-outline',
      route: ['Roster', { occurrenceId }],
    };
  }
  if (!shift) {
    return {
      labelKey: endDate < today ? 'manualVisit.title' : 'shifts.start',
      icon: endDate < today ? 'pencil-outline' : 'play',
      route: ['StartShift', { occurrenceId }],
    };
  }
  return shift.effectiveEnd
    ? {
        labelKey: 'schedule.viewShift',
        icon: 'clock-check-outline',
        route: ['Shift', { id: shift.id }],
      }
    : {
        labelKey: 'shifts.open',
        icon: 'timer-outline',
        route: ['ActiveShift', { id: shift.id }],
      };
}

/** The next step of the user's own visit: start it, or open its shift or roster. */
const ShiftButton = ({
  occurrence,
  isPrimary = occurrence.shifts.length === 0,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const today = useToday();
  const shifts = occurrence.shifts.filter(shift => shift.staffId === user.id);
  const { labelKey, icon, route } = chooseAction(
    { ...occurrence, shifts },
    today,
  );
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      icon={icon}
      label={t(labelKey)}
      onPress={() => navigation.navigate(...route)}
    />
  );
};

export default ShiftButton;
