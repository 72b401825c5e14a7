import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const injectJavaScript = jest.fn();

export const WebView = ({ ref, onMessage }) => {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View testID="web-view" onMessage={onMessage} />;
};
