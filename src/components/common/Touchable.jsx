import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that shows its pressed and disabled states. */
const Touchable = ({ role = 'button', style, ...props }) => (
  <Pressable
    {...props}
    role={role}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
