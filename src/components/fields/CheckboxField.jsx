import { StyleSheet } from 'react-native';
import { palette, sizes, space } from '../../styles/theme';
import { joinLines } from '../../utils/joinText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Touchable from '../common/Touchable';
import FieldFrame from './FieldFrame';

/** With `hidesLabel` only screen readers get the label, as in a grid or a row. */
const CheckboxField = ({
  label,
  hint,
  error,
  hidesLabel,
  value,
  onChange,
  disabled,
}) => (
  <FieldFrame label={label} hidesLabel error={error}>
    <Touchable
      role="checkbox"
      aria-label={joinLines(label, hint)}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={value ? palette.brand : palette.faint}
      />
      {!hidesLabel && (
        <Stack gap="none" fills>
          <AppText>{label}</AppText>
          {hint && <AppText variant="caption">{hint}</AppText>}
        </Stack>
      )}
    </Touchable>
  </FieldFrame>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});

export default CheckboxField;
