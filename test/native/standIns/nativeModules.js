// The native side of each library, with the methods that the app reaches.
import { phone } from './phone';

async function checkPermissions(permissions) {
  const isGranted = permission =>
    /BACKGROUND|ALWAYS/.test(permission)
      ? phone.locationPermission === 'background'
      : phone.locationPermission !== 'denied';
  return Object.fromEntries(
    permissions.map(name => [name, isGranted(name) ? 'granted' : 'denied']),
  );
}

function requestPermissions(permissions) {
  phone.locationPermission = phone.locationPromptAnswer;
  return checkPermissions(permissions);
}

const eventEmitterMethods = { addListener() {}, removeListeners() {} };

export const nativeModules = {
  RNPermissions: {
    check: async name => (await checkPermissions([name]))[name],
    request: async name => (await requestPermissions([name]))[name],
    checkMultiple: checkPermissions,
    requestMultiple: jest.fn(requestPermissions),
  },

  RNCGeolocation: {
    ...eventEmitterMethods,
    setConfiguration: jest.fn(),
    startObserving: jest.fn(options => {
      phone.watchOptions = options;
    }),
    stopObserving() {
      phone.watchOptions = null;
    },
  },

  NotifeeApiModule: {
    ...eventEmitterMethods,
    ANDROID_API_LEVEL: 36,
    requestPermission: async () => phone.notificationSettings,
    getNotificationSettings: async () => phone.notificationSettings,
    openAlarmPermissionSettings: jest.fn(),
    createChannel: async () => {},
    getTriggerNotificationIds: async () => [...phone.pendingAlerts.keys()],
    createTriggerNotification: async (notification, trigger) =>
      phone.pendingAlerts.set(notification.id, { ...notification, trigger }),
    cancelTriggerNotificationsWithIds: cancelAlerts,
    cancelAllNotificationsWithIds: cancelAlerts,
    async displayNotification(notification) {
      phone.serviceNotification = notification;
    },
    async stopForegroundService() {
      phone.serviceNotification = null;
    },
  },

  RNKeychainManager: {
    getConstants: () => ({}),
    setGenericPasswordForOptions: async (options, username, password) =>
      phone.keychain.set(options.service, { ...options, username, password }),
    getGenericPasswordForOptions: async ({ service }) =>
      phone.keychain.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) =>
      phone.keychain.delete(service),
  },

  ReactNativeBiometrics: {
    isSensorAvailable: jest.fn(async () => ({ available: false })),
    simplePrompt: jest.fn(),
  },

  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true })),
  },

  RNDocumentPicker: { pick: jest.fn() },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};

async function cancelAlerts(ids) {
  ids.forEach(id => phone.pendingAlerts.delete(id));
}
