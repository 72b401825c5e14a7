import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeTimes } from '../../../../rules/occurrences';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { fonts, palette, sizes, space, tones } from '../../../styles/theme';
import { joinLines, joinText } from '../../../utils/joinText';
import {
  coverAppearance,
  getOccurrenceDetail,
  getOccurrenceTitle,
  statusAppearances,
} from '../describeOccurrence';

/** An occurrence in a grid. `isCompact` gives it one line, and `isNarrow` only its title. */
const OccurrenceBlock = ({ occurrence, isCompact, isNarrow, onSelect }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { user } = useProfile();
  const { status, needsCover } = occurrence;
  const { tone, icon } = needsCover
    ? coverAppearance
    : statusAppearances[status];
  const title = getOccurrenceTitle(occurrence);
  const detail = getOccurrenceDetail(occurrence, user.id);
  const statusText = t(
    needsCover ? 'schedule.needsCover' : `scheduleTerms.statuses.${status}`,
  );

  return (
    <Touchable
      // Voice control needs the visible words first, in their order.
      aria-label={joinText(
        !isNarrow && format.toTime(occurrence.start),
        title,
        statusText,
        detail,
        format.toDay(occurrence.date),
        describeTimes(format, occurrence),
      )}
      onPress={() => onSelect(occurrence.id)}
      style={[
        styles.block,
        { backgroundColor: tones[tone].tint, borderColor: tones[tone].color },
      ]}
    >
      <Row gap="xs">
        <Icon name={icon} size={13} color={tones[tone].color} />
        {!isNarrow && (
          <AppText variant="small" tone={tone} numberOfLines={1}>
            {format.toTime(occurrence.start)}
          </AppText>
        )}
      </Row>
      <AppText
        variant="small"
        numberOfLines={isCompact ? 1 : 2}
        style={[styles.title, status === 'cancelled' && styles.cancelled]}
      >
        {title}
      </AppText>
      {!isCompact && !isNarrow && (
        <AppText variant="small" numberOfLines={3} style={styles.detail}>
          {joinLines(statusText, detail)}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    overflow: 'hidden',
    padding: space.xs,
    borderLeftWidth: 3,
    borderRadius: space.sm,
  },
  title: { flexShrink: 0, color: palette.ink },
  cancelled: { textDecorationLine: 'line-through' },
  detail: { fontFamily: fonts.medium },
});

export default memo(OccurrenceBlock);
