import noop from 'lodash/noop';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, VirtualizedList } from 'react-native';
import { ConfirmationOutletContext } from '../../hooks/useConfirmation';
import { useIsLocked } from '../../hooks/useIsLocked';
import LockGate from './LockGate';
import ToastStack from './ToastStack';

// iOS refuses to present or dismiss a modal while another one is animating, as
// when one sheet replaces another.
const ANIMATION_TYPE = Platform.select({ ios: 'none', default: 'fade' });

// A list inside another list doesn't scroll. React Native's `Modal` resets this
// context for its content, but the browser's doesn't.
const ListContext = VirtualizedList.contextType;

/**
 * A transparent modal that draws the lock, confirmations and toasts over
 * `children`. Android's back button and the Escape key call `onClose`.
 */
const ModalFrame = ({ label, onClose, children }) => {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  const confirmationOutlet = useContext(ConfirmationOutletContext);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      supportedOrientations={['portrait', 'landscape']}
      // A browser's modal drops `role` while another one covers it.
      accessibilityRole="dialog"
      aria-label={isLocked ? t('lock.title') : label}
      onRequestClose={isLocked ? noop : onClose}
    >
      {confirmationOutlet}
      <ListContext.Provider value={null}>
        <LockGate>{children}</LockGate>
      </ListContext.Provider>
      <ToastStack />
    </Modal>
  );
};

export default ModalFrame;
