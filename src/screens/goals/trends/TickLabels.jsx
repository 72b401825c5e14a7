import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { space } from '../../../styles/theme';

/**
 * A vertical axis, from the bottom up, that is as wide as its longest label.
 * gifted-charts' own has a fixed width, which clips large text.
 */
const TickLabels = ({ ticks, stepHeight }) => (
  <View style={styles.column}>
    {ticks.map(({ value, label }) => (
      <View key={value} style={[styles.tick, { height: stepHeight }]}>
        <AppText variant="small">{label}</AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  column: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    marginRight: space.sm,
  },
  tick: { justifyContent: 'center' },
});

export default TickLabels;
