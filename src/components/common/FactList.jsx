import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../styles/theme';
import AppText from './AppText';

// Larger text breaks words in a half-width column.
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

/** `facts` are `{ label, value, detail?, isWide? }`. Those with no value are skipped. */
const FactList = ({ facts }) => {
  const hasOneColumn =
    useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={styles.list}>
      {facts
        .filter(({ value }) => value || value === 0)
        .map(({ label, value, detail, isWide }) => (
          <View
            key={label}
            accessible
            style={[styles.fact, (isWide || hasOneColumn) && styles.wideFact]}
          >
            <AppText variant="caption">{label}</AppText>
            <AppText variant="strong" selectable>
              {value}
            </AppText>
            {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
          </View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { width: '50%', paddingRight: space.sm },
  wideFact: { width: '100%' },
});

export default FactList;
