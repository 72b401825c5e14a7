import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { palette, radii, sizes, space } from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import KeyboardFrame from './KeyboardFrame';
import ModalFrame from './ModalFrame';
import Row from './Row';
import Stack from './Stack';

// Keeps a toast from covering a tall sheet's title and Close button.
const TOAST_SPACE = sizes.touchTarget + space.lg;

/**
 * A modal: a bottom sheet on a phone, and a dialog on wider screens. Mount it
 * to open it. With `scrolls={false}` it has a fixed height, for a list.
 */
const Sheet = ({
  title,
  footer,
  scrolls = true,
  closesOnScrim = true,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasSidebar: isDialog } = useLayout();

  function dismissKeyboardOrClose() {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (closesOnScrim) {
      onClose();
    }
  }

  return (
    <ModalFrame label={title} onClose={onClose}>
      <KeyboardFrame
        style={[
          styles.scrim,
          isDialog && styles.dialogScrim,
          { paddingTop: insets.top + TOAST_SPACE },
        ]}
      >
        <Pressable
          testID="sheet-scrim"
          accessible={false}
          tabIndex={-1}
          onPress={dismissKeyboardOrClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isDialog ? styles.dialog : { paddingBottom: insets.bottom },
            !scrolls && styles.tallSheet,
          ]}
        >
          <Row style={styles.header}>
            <Stack fills>
              <AppText
                role="heading"
                aria-level={2}
                variant="title"
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </AppText>
            </Stack>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {scrolls ? (
            <ScrollView
              tabIndex={0}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardFrame>
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  dialogScrim: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: palette.surface,
  },
  dialog: { width: 540, marginBottom: space.xl, borderRadius: radii.xl },
  tallSheet: { height: 620 },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
  },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
});

export default Sheet;
