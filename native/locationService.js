// Android delivers fixes in the background only while a foreground service runs.
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import PQueue from 'p-queue';
import {
  androidNotificationOptions,
  requestNotificationPermission,
} from './notifications';

const CHANNEL_ID = 'shift-tracking';

const operations = new PQueue({ concurrency: 1 });

// The service runs while this promise is pending, until it is stopped.
notifee.registerForegroundService(() => new Promise(() => {}));

export const startLocationService = ({ title, body }) =>
  operations.add(async () => {
    await requestNotificationPermission();
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: title,
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: CHANNEL_ID,
      title,
      body,
      android: {
        ...androidNotificationOptions,
        channelId: CHANNEL_ID,
        ongoing: true,
        autoCancel: false,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
      },
    });
  });

export const stopLocationService = () =>
  operations.add(() => notifee.stopForegroundService());
