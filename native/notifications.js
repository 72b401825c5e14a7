import notifee from '@notifee/react-native';
import once from 'lodash/once';
import { palette } from '../src/styles/theme';

// notifee requires a handler. A press only opens the app, so it has no work.
notifee.onBackgroundEvent(async () => {});

export const requestNotificationPermission = once(() =>
  notifee.requestPermission(),
);

export const androidNotificationOptions = {
  smallIcon: 'ic_notification',
  color: palette.brand,
  pressAction: { id: 'default' },
};
