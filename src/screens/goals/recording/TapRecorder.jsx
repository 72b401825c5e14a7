import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Columns from '../../../components/common/Columns';
import Stack from '../../../components/common/Stack';
import Chip from '../../../components/fields/Chip';
import { palette, space } from '../../../styles/theme';

/**
 * A plan item with a button for each of `options`. The `summary` line is always
 * there, so that a tap doesn't move the buttons below it.
 */
const TapRecorder = ({
  title,
  instructions,
  options,
  summary,
  hasEntries,
  onRecord,
}) => (
  <Stack gap="sm" style={styles.item}>
    <Stack gap="none">
      <AppText variant="strong">{title}</AppText>
      {Boolean(instructions) && (
        <AppText variant="caption">{instructions}</AppText>
      )}
    </Stack>
    <Columns minWidth="auto" gap="sm">
      {options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          aria-label={`${title}: ${label}`}
          onPress={() => onRecord(value)}
        />
      ))}
    </Columns>
    <AppText
      aria-live="polite"
      variant="label"
      tone={hasEntries ? 'brand' : 'neutral'}
    >
      {summary}
    </AppText>
  </Stack>
);

const styles = StyleSheet.create({
  item: { paddingTop: space.md, borderTopWidth: 1, borderColor: palette.line },
});

export default TapRecorder;
