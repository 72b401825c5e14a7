import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

/**
 * A row of a `FlatList` with the space below it. The list would leave a container's
 * `gap` out of its estimates, and so misplace the rows that it hasn't measured.
 */
const ListCell = ({ onLayout, onFocusCapture, children }) => (
  <View onLayout={onLayout} onFocusCapture={onFocusCapture} style={styles.cell}>
    {children}
  </View>
);

const styles = StyleSheet.create({ cell: { paddingBottom: space.sm } });

export default ListCell;
