import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { palette, radii, space } from '../../../styles/theme';
import { joinLines } from '../../../utils/joinText';

/** The top row of a grid whose first column is `gutterWidth` wide. */
const DayHeadings = ({ dates, gutterWidth }) => {
  const format = useFormatter();
  const today = useToday();
  return (
    <View style={[styles.row, { paddingLeft: gutterWidth }]}>
      {dates.map(date => (
        <View key={date} style={[styles.day, date === today && styles.today]}>
          <AppText
            aria-current={date === today ? 'date' : undefined}
            variant="label"
            tone={date === today ? 'brand' : 'neutral'}
            isCentered
          >
            {joinLines(format.toWeekday(date), format.toMonthDay(date))}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.line,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: palette.surface,
  },
  day: {
    flex: 1,
    paddingVertical: space.xs,
    borderLeftWidth: 1,
    borderColor: palette.line,
  },
  today: { backgroundColor: palette.brandTint },
});

export default DayHeadings;
