import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useDeviceProfiles } from '../useDeviceProfiles';

const SwitchUserButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useDeviceProfiles();
  return (
    profiles?.length > 0 && (
      <Button
        variant="secondary"
        icon="account-switch-outline"
        label={t('lock.switchUser')}
        onPress={() => navigation.navigate('SwitchUser')}
      />
    )
  );
};

export default SwitchUserButton;
