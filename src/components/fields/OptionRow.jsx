import { StyleSheet } from 'react-native';
import { palette, radii, sizes, space } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Touchable from '../common/Touchable';

const OptionRow = ({
  label,
  detail,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}) => (
  <Touchable
    role={role}
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.row, isSelected && styles.selected]}
  >
    {leading}
    <Stack gap="none" fills>
      <AppText variant="strong">{label}</AppText>
      {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
    </Stack>
    {isSelected && <Icon name="check" size={22} color={palette.brand} />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: palette.brandTint },
});

export default OptionRow;
