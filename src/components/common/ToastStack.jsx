import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useIsTopHost } from '../../hooks/useIsTopHost';
import { space } from '../../styles/theme';
import Toast from './Toast';

const ToastStack = () => {
  const isTopHost = useIsTopHost('toast');
  const insets = useSafeAreaInsets();
  const toasts = useSelector(state => state.toast.toasts);

  return (
    isTopHost && (
      <View style={[styles.stack, { top: insets.top + space.xs }]}>
        {toasts.map(toast => (
          <Toast key={toast.id} {...toast} />
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});

export default ToastStack;
