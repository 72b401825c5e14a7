import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../styles/theme';

/** Puts children side by side where each gets `minWidth`, which grows with the text size. */
const Columns = ({ minWidth = 220, gap = 'md', children }) => {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minWidth === 'auto' ? minWidth : minWidth * fontScale;
  return (
    <View style={[styles.columns, { gap: space[gap] }]}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});

export default Columns;
