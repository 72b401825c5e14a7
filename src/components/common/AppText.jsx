import mapValues from 'lodash/mapValues';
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
      variantStyles[variant],
      toneStyles[tone],
      isCentered && styles.centered,
      isNumeric && styles.numeric,
      style,
    ]}
  />
);

const variantStyles = StyleSheet.create(textStyles);
const toneStyles = StyleSheet.create(
  mapValues(tones, ({ color }) => ({ color })),
);
const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});

export default AppText;
