import { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import range from 'lodash/range';
import { NativeModules } from 'react-native';
import { alerts } from '../../../native/alerts';
import { addMinutes } from '../../../rules/time';
import { phone } from '../standIns/phone';
import { describeOnPlatform } from '../support/describeOnPlatform';

const buildAlert = (id, minutesAhead = 60) => ({
  id,
  at: addMinutes(new Date().toISOString(), minutesAhead),
  title: 'Title',
  body: 'Body',
});

const replaceGroup = (group, groupAlerts) =>
  alerts.replaceGroup(group, groupAlerts, 'Reminders');

const getPendingIds = () => [...phone.pendingAlerts.keys()];

test('an alert is scheduled with its text and time', async () => {
  const alert = buildAlert('a');
  await replaceGroup('tasks', [alert]);
  expect(phone.pendingAlerts.get('tasks:a')).toMatchObject({
    title: 'Title',
    body: 'Body',
    trigger: { timestamp: Date.parse(alert.at) },
  });
});

test('replacing a group leaves other groups scheduled', async () => {
  await replaceGroup('shifts', [buildAlert('a')]);
  await replaceGroup('tasks', [buildAlert('b')]);
  await replaceGroup('tasks', []);
  expect(getPendingIds()).toEqual(['shifts:a']);
});

test('of two concurrent replacements, the later one wins', async () => {
  await Promise.all([
    replaceGroup('tasks', [buildAlert('a')]),
    replaceGroup('tasks', [buildAlert('b')]),
  ]);
  expect(getPendingIds()).toEqual(['tasks:b']);
});

test('an alert in the past is skipped', async () => {
  await replaceGroup('tasks', [buildAlert('past', -1), buildAlert('future')]);
  expect(getPendingIds()).toEqual(['tasks:future']);
});

test('a group keeps its 30 soonest alerts', async () => {
  await replaceGroup(
    'tasks',
    range(100, 0).map(minutes => buildAlert(minutes, minutes)),
  );
  expect(getPendingIds()).toEqual(range(1, 31).map(id => `tasks:${id}`));
});

test('the status is off when notifications are denied', async () => {
  phone.notificationSettings.authorizationStatus = AuthorizationStatus.DENIED;
  expect(await alerts.getStatus()).toBe('off');
});

describeOnPlatform('android', () => {
  test.each([
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('exact-alarm setting %i gives the type %s', async (alarm, typeName) => {
    phone.notificationSettings.android.alarm = alarm;
    await replaceGroup('tasks', [buildAlert('a')]);
    expect(phone.pendingAlerts.get('tasks:a').trigger.alarmManager).toEqual({
      type: AlarmType[typeName],
    });
  });

  test('without the exact-alarm permission, settings open at it', async () => {
    phone.notificationSettings.android.alarm = 0;
    await alerts.openSettings();
    expect(
      NativeModules.NotifeeApiModule.openAlarmPermissionSettings,
    ).toHaveBeenCalled();
  });
});
