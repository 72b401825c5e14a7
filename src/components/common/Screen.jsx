import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { palette, sizes, space } from '../../styles/theme';
import KeyboardFrame from './KeyboardFrame';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of a working screen. `actions` go in the header, `toolbar` stays
 * under it, and `footer` stays above the keyboard. A screen whose content is a
 * `PagedList` sets `scrolls={false}`. A new `contentKey` resets the scroll position.
 */
const Screen = ({
  title,
  subtitle,
  actions,
  toolbar,
  footer,
  scrolls = true,
  contentKey,
  isWide,
  onRefresh,
  children,
}) => {
  const [refresh, isRefreshing] = useAction(onRefresh);
  const widthStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <SafeAreaView style={styles.frame}>
      <KeyboardFrame style={styles.frame}>
        <ScreenHeader title={title} subtitle={subtitle} actions={actions} />
        {toolbar}
        {scrolls ? (
          <ScrollView
            key={contentKey}
            tabIndex={0}
            style={styles.body}
            contentContainerStyle={[widthStyle, styles.content]}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && (
                <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[widthStyle, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardFrame>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.surface },
  body: { flex: 1, backgroundColor: palette.page },
  column: { width: '100%', maxWidth: sizes.narrowContent, alignSelf: 'center' },
  wideColumn: { maxWidth: sizes.wideContent },
  content: { gap: space.lg, padding: space.lg, paddingBottom: space.xxl },
  footer: { borderTopWidth: 1, borderColor: palette.line },
  footerContent: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

export default Screen;
