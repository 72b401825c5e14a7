import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useIsTopHost } from '../../hooks/useIsTopHost';
import { useLayout } from '../../hooks/useLayout';
import { sizes, space } from '../../styles/theme';
import Toast from './Toast';

const BACK_BUTTON_WIDTH = space.sm + sizes.touchTarget;

/** Toasts cover the header's title, and leave its Back button and the content free. */
const ToastStack = () => {
  const isTopHost = useIsTopHost('toast');
  const insets = useSafeAreaInsets();
  const toasts = useSelector(state => state.toast.toasts);
  const { hasSidebar } = useLayout();
  const position = {
    top: insets.top + space.xs,
    left: insets.left + (hasSidebar ? sizes.sidebar : 0) + BACK_BUTTON_WIDTH,
    right: insets.right + space.sm,
  };

  return (
    isTopHost && (
      <View style={[styles.stack, position]}>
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
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});

export default ToastStack;
