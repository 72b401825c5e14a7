import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getFormatter } from '../../../../rules/formatter';
import { groupByDate } from '../../../../rules/occurrences';
import { addMinutes } from '../../../../rules/time';
import AppText from '../../../components/common/AppText';
import { useLayout } from '../../../hooks/useLayout';
import { useProfile } from '../../../hooks/useProfile';
import { palette, space } from '../../../styles/theme';
import DayHeadings from './DayHeadings';
import { layoutDay } from './layoutDay';
import OccurrenceBlock from './OccurrenceBlock';

const HOUR_HEIGHT = 52;
const GUTTER_WIDTH = 72;
// A block is never shorter than this, so that it can be tapped.
const MIN_BLOCK_MINUTES = 60;
const DETAILED_BLOCK_MINUTES = 120;
const DETAILED_BLOCK_WIDTH = 88;
const USUAL_FIRST_HOUR = 8;
const USUAL_LAST_HOUR = 18;

const toHeight = minutes => (minutes / 60) * HOUR_HEIGHT;

function listHours(blocks) {
  const starts = blocks.map(block => Math.floor(block.startMinute / 60));
  const ends = blocks.map(block => Math.ceil(block.endMinute / 60));
  return range(
    Math.min(USUAL_FIRST_HOUR, ...starts),
    Math.max(USUAL_LAST_HOUR, ...ends),
  );
}

const getBlockFrame = (
  { startMinute, endMinute, lane, laneCount },
  firstHour,
) => ({
  top: toHeight(startMinute - firstHour * 60),
  height: toHeight(endMinute - startMinute),
  left: `${(100 * lane) / laneCount}%`,
  width: `${100 / laneCount}%`,
});

const TimeGrid = ({
  header,
  dates,
  occurrences = [],
  onSelect,
  refreshControl,
}) => {
  const { i18n } = useTranslation();
  const { timezone: timeZone } = useProfile().organization;
  const clockFormat = getFormatter(i18n.language, 'UTC');
  const { contentWidth } = useLayout();
  const columnWidth =
    (contentWidth - 2 * space.lg - GUTTER_WIDTH) / dates.length;
  // A group that several staff share is one block.
  const occurrencesByDate = groupByDate(
    uniqBy(occurrences, each => (!each.cancelled && each.groupId) || each.id),
  );
  const columns = dates.map(date =>
    layoutDay(occurrencesByDate.get(date) ?? [], {
      date,
      timeZone,
      minMinutes: MIN_BLOCK_MINUTES,
    }),
  );
  const hours = listHours(columns.flat());

  const renderHour = hour => (
    <View key={hour} aria-hidden style={styles.hour}>
      <AppText
        variant="small"
        maxFontSizeMultiplier={1.2}
        style={styles.hourLabel}
      >
        {clockFormat.toTime(addMinutes(dates[0], hour * 60))}
      </AppText>
    </View>
  );
  const renderBlock = block => (
    <View
      key={block.occurrence.id}
      style={[styles.frame, getBlockFrame(block, hours[0])]}
    >
      <OccurrenceBlock
        occurrence={block.occurrence}
        isCompact={block.endMinute - block.startMinute < DETAILED_BLOCK_MINUTES}
        isNarrow={columnWidth / block.laneCount < DETAILED_BLOCK_WIDTH}
        onSelect={onSelect}
      />
    </View>
  );

  return (
    <ScrollView
      tabIndex={0}
      stickyHeaderIndices={[1]}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>{header}</View>
      <View>
        {dates.length > 0 && (
          <DayHeadings dates={dates} gutterWidth={GUTTER_WIDTH} />
        )}
      </View>
      {dates.length > 0 && (
        <View style={styles.grid}>
          {hours.map(renderHour)}
          <View style={[StyleSheet.absoluteFill, styles.columns]}>
            {columns.map((blocks, index) => (
              <View key={dates[index]} style={styles.column}>
                {blocks.map(renderBlock)}
              </View>
            ))}
          </View>
        </View>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { marginBottom: space.md },
  grid: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  hour: {
    height: HOUR_HEIGHT,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  hourLabel: { width: GUTTER_WIDTH, padding: space.xs, textAlign: 'right' },
  columns: { flexDirection: 'row', paddingLeft: GUTTER_WIDTH },
  column: { flex: 1, borderLeftWidth: 1, borderColor: palette.line },
  frame: { position: 'absolute', padding: 2 },
});

export default TimeGrid;
