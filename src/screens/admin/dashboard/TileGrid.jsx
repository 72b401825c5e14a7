import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../styles/theme';

/** Gives every child the same width, also in a last row that isn't full. */
const TileGrid = ({ columnCount, children }) => (
  <View style={styles.grid}>
    {Children.map(children, child => (
      <View style={[styles.cell, { width: `${99.9 / columnCount}%` }]}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { padding: space.xs },
});

export default TileGrid;
