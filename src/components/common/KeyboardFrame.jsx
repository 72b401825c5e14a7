import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, onChange),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

// Android reports a hidden keyboard as if it were as tall as the system bars.
const isAvoidanceEnabled = () =>
  Platform.OS !== 'android' || Keyboard.isVisible();

/** Keeps its children above the keyboard. Its parent must start at the window's top. */
const KeyboardFrame = props => {
  const isEnabled = useSyncExternalStore(
    subscribeToKeyboard,
    isAvoidanceEnabled,
  );
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />
  );
};

export default KeyboardFrame;
