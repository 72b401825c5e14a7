import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupByDate } from '../../../../rules/occurrences';
import AppText from '../../../components/common/AppText';
import { palette, space } from '../../../styles/theme';
import OccurrenceBlock from './OccurrenceBlock';

const StaffBoardRow = ({
  staffName,
  nameWidth,
  dates,
  occurrences,
  onSelect,
}) => {
  const { t } = useTranslation();
  const occurrencesByDate = groupByDate(occurrences);
  return (
    <View style={styles.row}>
      <View style={[styles.name, { width: nameWidth }]}>
        <AppText role="heading" aria-level={2} variant="label">
          {staffName ?? t('schedule.noStaff')}
        </AppText>
      </View>
      {dates.map(date => (
        <View key={date} style={styles.day}>
          {occurrencesByDate.get(date)?.map(occurrence => (
            <View key={occurrence.id}>
              <OccurrenceBlock
                occurrence={occurrence}
                isCompact
                onSelect={onSelect}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  name: { padding: space.sm },
  day: {
    flex: 1,
    gap: space.xs,
    padding: space.xs,
    borderLeftWidth: 1,
    borderColor: palette.line,
  },
});

export default memo(StaffBoardRow);
