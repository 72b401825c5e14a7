import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

/** Puts children side by side where each gets `minWidth`, and wraps otherwise. */
const Columns = ({ minWidth = 220, gap = 'md', children }) => (
  <View style={[styles.columns, { gap: space[gap] }]}>
    {Children.map(
      children,
      child =>
        child && (
          <View style={[styles.column, { flexBasis: minWidth }]}>{child}</View>
        ),
    )}
  </View>
);

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});

export default Columns;
