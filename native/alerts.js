import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import sortBy from 'lodash/sortBy';
import PQueue from 'p-queue';
import { Linking } from 'react-native';
import {
  androidNotificationOptions,
  requestNotificationPermission,
} from './notifications';

const CHANNEL_ID = 'reminders';
// iOS keeps 64 pending notifications for an app, across all groups.
const MAX_ALERTS_PER_GROUP = 30;

const operations = new PQueue({ concurrency: 1 });

const isInFuture = ({ at }) => new Date(at) > Date.now();

async function getStatus() {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return 'off';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'inexact'
    : 'on';
}

async function cancelGroup(group) {
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    pendingIds.filter(id => id.startsWith(`${group}:`)),
  );
}

const scheduleAlert = (group, { id, at, title, body }, alarmType) =>
  notifee.createTriggerNotification(
    {
      id: `${group}:${id}`,
      title,
      body,
      android: { ...androidNotificationOptions, channelId: CHANNEL_ID },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: new Date(at).getTime(),
      alarmManager: { type: alarmType },
    },
  );

async function scheduleGroup(group, groupAlerts, channelName) {
  await requestNotificationPermission();
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Android drops an exact alarm that the user hasn't permitted.
  const alarmType =
    (await getStatus()) === 'on'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await Promise.all(
    sortBy(groupAlerts.filter(isInFuture), 'at')
      .slice(0, MAX_ALERTS_PER_GROUP)
      .map(alert => scheduleAlert(group, alert, alarmType)),
  );
}

export const alerts = {
  getStatus,

  openSettings: async () =>
    (await getStatus()) === 'inexact'
      ? notifee.openAlarmPermissionSettings()
      : Linking.openSettings(),

  replaceGroup: (group, groupAlerts, channelName) =>
    operations.add(async () => {
      await cancelGroup(group);
      if (groupAlerts.some(isInFuture)) {
        await scheduleGroup(group, groupAlerts, channelName);
      }
    }),
};
