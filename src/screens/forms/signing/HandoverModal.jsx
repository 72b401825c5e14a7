import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/common/Button';
import Gradient from '../../../components/common/Gradient';
import KeyboardFrame from '../../../components/common/KeyboardFrame';
import Stack from '../../../components/common/Stack';
import { gradients, palette, radii, space } from '../../../styles/theme';
import { handover } from './handover';
import SigningPanel from './SigningPanel';
import { useTokenSigning } from './useTokenSigning';

/** Covers the locked app, so that every way out of it ends at the lock screen. */
const HandoverModal = ({ onClose }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const signing = useTokenSigning(handover.getToken);
  const { page } = signing;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={page?.form?.title ?? t('workflows.signHere')}
      onRequestClose={noop}
    >
      <KeyboardFrame style={[styles.stage, { paddingTop: insets.top }]}>
        <Gradient colors={gradients.stage} />
        <ScrollView
          key={page?.state}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + space.lg },
          ]}
          keyboardShouldPersistTaps="handled"
        >
          <Stack gap="lg" style={styles.panel}>
            <SigningPanel signing={signing} />
            <Button
              variant={page && !page.form ? 'primary' : 'text'}
              icon="lock-outline"
              label={page?.texts.handBack ?? t('common.close')}
              onPress={onClose}
            />
          </Stack>
        </ScrollView>
      </KeyboardFrame>
    </Modal>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: palette.ink },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.md },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    padding: space.xl,
    borderRadius: radii.panel,
    backgroundColor: palette.surface,
  },
});

export default HandoverModal;
