import { StyleSheet, View } from 'react-native';
import { gapStyles } from '../../styles/gapStyles';

/** Lays children top to bottom. `gap` names one of `space`, or is `none`. */
const Stack = ({ gap = 'md', fills, style, ...props }) => (
  <View {...props} style={[gapStyles[gap], fills && styles.filling, style]} />
);

const styles = StyleSheet.create({ filling: { flex: 1 } });

export default Stack;
