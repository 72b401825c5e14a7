import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

/** Lays children top to bottom. `gap` names one of `space`, or is `none`. */
const Stack = ({ gap = 'md', fills, style, ...props }) => (
  <View
    {...props}
    style={[{ gap: space[gap] }, fills && styles.filling, style]}
  />
);

const styles = StyleSheet.create({ filling: { flex: 1 } });

export default Stack;
