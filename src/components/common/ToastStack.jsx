import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { toastHostMounted, toastHostUnmounted } from '../../store/toastSlice';
import { space } from '../../styles/theme';
import Toast from './Toast';

const ToastStack = () => {
  const hostId = useId();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { toasts, hostIds } = useSelector(state => state.toast);

  useEffect(() => {
    dispatch(toastHostMounted(hostId));
    return () => dispatch(toastHostUnmounted(hostId));
  }, [dispatch, hostId]);

  return (
    hostIds.at(-1) === hostId && (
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
