import { StyleSheet } from 'react-native';
import { palette, radii, sizes, space, tones } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const Chip = ({ label, icon, trailingIcon, isSelected, ...props }) => {
  const tone = isSelected ? 'brand' : 'neutral';
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={tones[tone].color} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color={tones[tone].color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brandTint },
});

export default Chip;
