import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useServices } from '../../../hooks/useServices';
import { useBiometrics } from '../useBiometrics';

const BiometricUnlockButton = () => {
  const { t } = useTranslation();
  const { idleLock } = useServices();
  const { isAvailable, authenticate } = useBiometrics();

  async function unlock() {
    if (await authenticate()) {
      await idleLock.unlock();
    }
  }

  return (
    isAvailable && (
      <Button
        variant="secondary"
        icon="fingerprint"
        label={t('lock.useBiometrics')}
        onPress={unlock}
      />
    )
  );
};

export default BiometricUnlockButton;
