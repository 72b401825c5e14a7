import ReactNativeBiometrics from 'react-native-biometrics';

// The device's passcode is not accepted: on a shared tablet, everyone knows it.
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const biometrics = {
  isAvailable: () =>
    sensor.isSensorAvailable().then(
      ({ available }) => available,
      () => false,
    ),

  // `simplePrompt` rejects on a lockout, and resolves without `success` on cancel.
  authenticate: (promptMessage, cancelButtonText) =>
    sensor.simplePrompt({ promptMessage, cancelButtonText }).then(
      ({ success }) => success,
      () => false,
    ),
};
