import { StyleSheet, View } from 'react-native';
import { gapStyles } from '../../styles/gapStyles';

/** Lays children side by side. `gap` names one of `space`. */
const Row = ({ gap = 'sm', wraps, isSpread, style, ...props }) => (
  <View
    {...props}
    style={[
      styles.row,
      gapStyles[gap],
      wraps && styles.wrapping,
      isSpread && styles.spread,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export default Row;
