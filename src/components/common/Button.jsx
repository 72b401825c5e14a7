import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import {
  gradients,
  palette,
  radii,
  sizes,
  space,
  tones,
} from '../../styles/theme';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';

const variants = {
  primary: { color: palette.surface, backgroundColor: palette.brand },
  secondary: { color: palette.brand, backgroundColor: palette.brandTint },
  text: { color: palette.brand, backgroundColor: 'transparent' },
  danger: { color: palette.bad, backgroundColor: tones.bad.tint },
  assistant: {
    color: palette.surface,
    backgroundColor: gradients.assistant[1],
  },
};

/**
 * `onPress` may be async: until it settles the button shows progress and
 * ignores more taps, and an error becomes a toast.
 */
const Button = ({
  label,
  icon,
  variant = 'primary',
  onPress,
  style,
  ...props
}) => {
  const [run, isRunning] = useAction(onPress);
  const { color, backgroundColor } = variants[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      {...props}
      onPress={() => run()}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        { backgroundColor },
        style,
      ]}
    >
      {variant === 'assistant' && <Gradient colors={gradients.assistant} />}
      {isRunning ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="strong" isCentered style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  textButton: { paddingHorizontal: space.sm },
});

export default Button;
