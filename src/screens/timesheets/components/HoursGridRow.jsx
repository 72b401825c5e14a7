import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, space, tones } from '../../../styles/theme';

const toClockText = minutes =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** Screen readers skip the cells, whose figures the day cards repeat in words. */
const HoursGridRow = ({ label, dates, entries, isTotal }) => {
  const format = useFormatter();

  const renderCell = date => {
    const minutes = sumBy(
      entries.filter(entry => entry.date === date),
      'minutes',
    );
    const hasTime = minutes > 0;
    return (
      <View
        key={date}
        style={[
          styles.cell,
          hasTime && (isTotal ? styles.totalCell : styles.filledCell),
        ]}
      >
        <AppText
          variant="small"
          tone={hasTime ? 'brand' : 'neutral'}
          isCentered
          isNumeric
          maxFontSizeMultiplier={1.1}
          style={hasTime && isTotal && styles.totalText}
        >
          {hasTime ? toClockText(minutes) : '–'}
        </AppText>
      </View>
    );
  };

  return (
    <Stack gap="xs">
      <Row isSpread>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" isNumeric>
          {format.toDuration(sumBy(entries, 'minutes'))}
        </AppText>
      </Row>
      <Row aria-hidden style={styles.cells}>
        {dates.map(renderCell)}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  cells: { gap: 2 },
  cell: {
    flex: 1,
    paddingVertical: space.sm,
    borderRadius: space.sm,
    backgroundColor: tones.neutral.tint,
  },
  filledCell: { backgroundColor: palette.brandTint },
  totalCell: { backgroundColor: palette.brand },
  totalText: { color: palette.surface },
});

export default HoursGridRow;
