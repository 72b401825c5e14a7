import { StyleSheet, View } from 'react-native';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useIsTopHost } from '../../hooks/useIsTopHost';
import Slot from './Slot';

/**
 * Hides `children` behind the lock screen. They stay mounted, so typed text and
 * background work survive. Every `Modal` needs a gate of its own.
 */
const LockGate = ({ children }) => {
  const isLocked = useIsLocked();
  const isTopHost = useIsTopHost('lock');
  return (
    <>
      <View
        aria-hidden={isLocked}
        inert={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && isTopHost && (
        <View style={StyleSheet.absoluteFill}>
          <Slot name="lock" />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export default LockGate;
