import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { gradients, palette, radii, shadows, space } from '../../styles/theme';
import AppText from './AppText';
import Gradient from './Gradient';
import KeyboardFrame from './KeyboardFrame';
import Logo from './Logo';
import Stack from './Stack';

/** The dark background and white panel of the screens that come before Home. */
const EntryStage = ({ title, message, children }) => (
  <View style={styles.stage}>
    <StatusBar barStyle="light-content" />
    <Gradient colors={gradients.stage} />
    <View style={[styles.disc, styles.indigoDisc]} />
    <View style={[styles.disc, styles.emeraldDisc]} />
    <SafeAreaView style={styles.fill}>
      <KeyboardFrame style={styles.fill}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <Stack role="main" gap="lg" style={styles.panel}>
            <Stack gap="sm" style={styles.brand}>
              <Logo size={64} />
              <AppText variant="display">
                Kith
                <AppText variant="display" tone="brand">
                  line
                </AppText>
              </AppText>
              {title && (
                <AppText role="heading" variant="heading" isCentered>
                  {title}
                </AppText>
              )}
              {message && (
                <AppText tone="neutral" isCentered>
                  {message}
                </AppText>
              )}
            </Stack>
            {children}
          </Stack>
        </ScrollView>
      </KeyboardFrame>
    </SafeAreaView>
  </View>
);

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: palette.ink },
  fill: { flex: 1 },
  disc: {
    position: 'absolute',
    width: 360,
    height: 360,
    borderRadius: radii.pill,
    opacity: 0.35,
  },
  indigoDisc: { top: -110, right: -90, backgroundColor: '#6366F1' },
  emeraldDisc: { bottom: -100, left: -120, backgroundColor: '#10B981' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  panel: {
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
    borderRadius: radii.panel,
    backgroundColor: palette.surface,
    boxShadow: shadows.raised,
  },
  brand: { alignItems: 'center' },
});

export default EntryStage;
