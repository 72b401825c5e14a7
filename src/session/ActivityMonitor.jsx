import { StyleSheet, View } from 'react-native';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { usePolling } from '../hooks/usePolling';
import { useServices } from '../hooks/useServices';

const CHECK_INTERVAL_MS = 2000;

/** Reports input to the idle lock. React passes it the events of modals too. */
const ActivityMonitor = ({ children }) => {
  const { lockIfIdle, recordActivity } = useServices().idleLock;
  useForegroundEffect(lockIfIdle);
  usePolling(lockIfIdle, CHECK_INTERVAL_MS);

  return (
    <View
      onTouchStartCapture={recordActivity}
      // TalkBack and Switch Access send a click with no touch.
      onClickCapture={recordActivity}
      onChangeCapture={recordActivity}
      onKeyDownCapture={recordActivity}
      onPointerDown={recordActivity}
      onWheel={recordActivity}
      style={styles.root}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default ActivityMonitor;
