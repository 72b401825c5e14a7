import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import EntryStage from '../../components/common/EntryStage';
import { useServices } from '../../hooks/useServices';
import { BIOMETRIC_LOCK_PREFERENCE } from '../../session/idleLock';
import { userSwitchToggled } from '../../store/sessionSlice';
import BiometricUnlockButton from './components/BiometricUnlockButton';
import UnlockForm from './components/UnlockForm';
import UserSwitcher from './components/UserSwitcher';

/** Leaves the app, where Android's back button would close a hidden screen. */
function exitOnBackPress() {
  BackHandler.exitApp();
  return true;
}

const LockScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { sessions, workspace } = useServices();
  const { profile, isSwitchingUser } = useSelector(state => state.session);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', exitOnBackPress)
        : null;
    return () => subscription?.remove();
  }, []);

  if (isSwitchingUser) {
    return <UserSwitcher onAddUser={sessions.suspend} />;
  }
  return (
    <EntryStage title={t('lock.title')} message={t('lock.message')}>
      <UnlockForm profile={profile} />
      {workspace.localValues.get(BIOMETRIC_LOCK_PREFERENCE) && (
        <BiometricUnlockButton />
      )}
      <Button
        variant="text"
        icon="account-switch-outline"
        label={t('lock.switchUser')}
        onPress={() => dispatch(userSwitchToggled(true))}
      />
    </EntryStage>
  );
};

export default LockScreen;
