import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { palette, radii, sizes } from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `onPress` may be async, as for `Button`. */
const IconButton = ({
  icon,
  label,
  color = palette.body,
  onPress,
  ...props
}) => {
  const [run, isRunning] = useAction(onPress);
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => run()}
      style={styles.button}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});

export default IconButton;
