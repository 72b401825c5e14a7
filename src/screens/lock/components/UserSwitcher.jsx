import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import EntryStage from '../../../components/common/EntryStage';
import LoadingState from '../../../components/common/LoadingState';
import Stack from '../../../components/common/Stack';
import { useDeviceProfiles } from '../useDeviceProfiles';
import ProfileRow from './ProfileRow';
import UnlockForm from './UnlockForm';

const UserSwitcher = ({ onAddUser }) => {
  const { t } = useTranslation();
  const profiles = useDeviceProfiles();
  const [chosenProfile, setChosenProfile] = useState(null);

  if (chosenProfile) {
    return (
      <EntryStage title={t('lock.switchUser')}>
        <UnlockForm profile={chosenProfile} autoFocus />
        <Button
          variant="text"
          label={t('common.back')}
          onPress={() => setChosenProfile(null)}
        />
      </EntryStage>
    );
  }
  return (
    <EntryStage title={t('lock.switchTitle')} message={t('lock.switchMessage')}>
      <Stack gap="sm">
        {!profiles && <LoadingState />}
        {profiles?.map(profile => (
          <ProfileRow
            key={profile.user.id}
            profile={profile}
            onPress={() => setChosenProfile(profile)}
          />
        ))}
      </Stack>
      <Button
        variant="secondary"
        icon="account-plus-outline"
        label={t('lock.addUser')}
        onPress={onAddUser}
      />
    </EntryStage>
  );
};

export default UserSwitcher;
