import { StyleSheet, Text } from 'react-native';
import { textStyles, tones } from '../../styles/theme';

/** `variant` names one of `textStyles`, and `tone` one of `tones`. */
const AppText = ({
  variant = 'body',
  tone,
  isCentered,
  isNumeric,
  style,
  ...props
}) => (
  <Text
    {...props}
    style={[
      styles.base,
      textStyles[variant],
      tone && { color: tones[tone].color },
      isCentered && styles.centered,
      isNumeric && styles.numeric,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});

export default AppText;
