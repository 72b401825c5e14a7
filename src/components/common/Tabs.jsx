import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, sizes, space } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

// Keeps part of the previous tab in view beside the selected one.
const LEADING_SPACE = 120;

/** A tab bar for a `Screen`'s `toolbar`. `options` are `{ value, label }`. */
const Tabs = ({ options, value, onChange }) => {
  const scrollerRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value];
  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollerRef.current.scrollTo({
        x: Math.max(selectedOffset - LEADING_SPACE, 0),
      });
    }
  }, [selectedOffset]);

  return (
    <View style={styles.bar}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        ref={scrollerRef}
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        <Row role="tablist" gap="none" style={styles.tabs}>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsetsByValue(offsets => ({
                    ...offsets,
                    [option.value]: layout.x,
                  }))
                }
                onPress={() => onChange(option.value)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <AppText
                  variant="strong"
                  tone={isSelected ? 'brand' : 'neutral'}
                >
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  tabs: { paddingHorizontal: space.xs },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: palette.brand },
});

export default Tabs;
