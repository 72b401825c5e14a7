import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import SwitchField from '../../../components/fields/SwitchField';
import { useAction } from '../../../hooks/useAction';
import { usePreference } from '../../../hooks/usePreference';
import { useProfile } from '../../../hooks/useProfile';
import { useServices } from '../../../hooks/useServices';
import { BIOMETRIC_LOCK_PREFERENCE } from '../../../session/idleLock';
import { userSwitchToggled } from '../../../store/sessionSlice';
import { useBiometrics } from '../../lock/useBiometrics';

const LockCard = ({ isStaff }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { sessions } = useServices();
  const { organization } = useProfile();
  const { isAvailable, authenticate } = useBiometrics();
  const [isBiometric, setIsBiometric] = usePreference(
    BIOMETRIC_LOCK_PREFERENCE,
    false,
  );
  const [changeBiometricLock] = useAction(async isOn =>
    setIsBiometric(isOn && (await authenticate())),
  );

  function switchUser() {
    dispatch(userSwitchToggled(true));
    return sessions.lock();
  }

  return (
    <Card title={t('settings.lock')} icon="shield-lock-outline">
      <AppText>
        {t('settings.idleLock', { count: organization.idleLockMinutes })}
        {isStaff && ` ${t('settings.shiftKeepsRunning')}`}
      </AppText>
      <SwitchField
        label={t('settings.biometricLock')}
        hint={t(
          isAvailable ? 'settings.biometricHint' : 'settings.noBiometrics',
        )}
        value={isBiometric}
        disabled={!isAvailable && !isBiometric}
        onChange={changeBiometricLock}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="lock-outline"
          label={t('settings.lockNow')}
          onPress={sessions.lock}
        />
        <Button
          variant="secondary"
          icon="account-switch-outline"
          label={t('lock.switchUser')}
          onPress={switchUser}
        />
      </ButtonRow>
    </Card>
  );
};

export default LockCard;
