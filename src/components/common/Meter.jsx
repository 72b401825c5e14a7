import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../styles/theme';

const getFillStyle = (fraction, color) => ({
  width: `${100 * clamp(fraction, 0, 1)}%`,
  backgroundColor: color,
});

/**
 * A bar that is filled to `fraction`, and more faintly by `plannedFraction`
 * beyond that. It is decorative: the text beside it gives the figures.
 */
const Meter = ({ fraction, plannedFraction = 0, color = palette.good }) => (
  <View aria-hidden style={styles.track}>
    <View style={getFillStyle(fraction, color)} />
    <View style={[getFillStyle(plannedFraction, color), styles.planned]} />
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: space.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.line,
    overflow: 'hidden',
  },
  planned: { opacity: 0.35 },
});

export default Meter;
