import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';

/** `authenticate()` resolves to true if the device recognized its user. */
export function useBiometrics() {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable);
  }, [biometrics]);
  return {
    isAvailable,
    authenticate: () =>
      biometrics.authenticate(t('lock.biometricPrompt'), t('common.cancel')),
  };
}
