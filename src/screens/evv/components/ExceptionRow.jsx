import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { palette, space } from '../../../styles/theme';
import { joinLines } from '../../../utils/joinText';
import { describeShiftSpan } from '../../shifts/describeSpan';

const kinds = {
  correction: { icon: 'clock-edit-outline', tone: 'notice', fix: 'review' },
  not_clocked_out: { icon: 'timer-alert-outline', tone: 'bad', fix: 'setEnd' },
  overlap: { icon: 'set-center', tone: 'caution', fix: 'correct' },
  manual: { icon: 'pencil-outline', tone: 'caution', fix: 'review' },
  flagged: { icon: 'flag-outline', tone: 'caution', fix: 'review' },
  no_log: { icon: 'clipboard-alert-outline', tone: 'neutral' },
  unapproved: { icon: 'clock-alert-outline', tone: 'neutral' },
  rejected_transfer: { icon: 'shield-alert-outline', tone: 'bad' },
};

function getFixName(shift, kind, user) {
  if (kind === 'rejected_transfer') {
    return 'openTransfer';
  }
  if (kind === 'unapproved' && shift.logStatus === 'submitted') {
    return 'reviewLog';
  }
  // The visit's own screen knows whether the user may decide on their own shift.
  return (shift.staffId !== user.id && kinds[kind].fix) || 'openVisit';
}

/** Offers the fix for `kind`, and calls `onFix` with its name. */
const ExceptionRow = ({ shift, kind, isSelected, onPress, onFix }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const fixName = getFixName(shift, kind, useProfile().user);

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <ListRow
        isPlain
        leading={<Monogram name={shift.clientName} />}
        title={shift.clientName}
        subtitle={joinLines(describeShiftSpan(format, shift), shift.staffName)}
        onPress={onPress}
      >
        {shift.kinds.map(each => (
          <StatusPill
            key={each}
            icon={kinds[each].icon}
            tone={kinds[each].tone}
            label={t(`visitExceptions.kinds.${each}`)}
          />
        ))}
      </ListRow>
      <Button
        variant="secondary"
        label={t(`visitExceptions.fixes.${fixName}`)}
        onPress={() => onFix(fixName)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  selected: { borderColor: palette.brand },
});

export default ExceptionRow;
