import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import EntryStage from '../../components/common/EntryStage';
import LockGate from '../../components/common/LockGate';
import { useServices } from '../../hooks/useServices';
import OrganizationList from './components/OrganizationList';

const OrganizationChoiceScreen = () => {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const profile = useSelector(state => state.session.profile);

  return (
    <LockGate>
      <EntryStage title={t('auth.chooseOrganization')}>
        {profile && (
          <OrganizationList
            organizations={profile.organizations}
            currentId={profile.organization.id}
          />
        )}
        <Button
          variant="text"
          label={t('auth.signOut')}
          onPress={sessions.signOut}
        />
      </EntryStage>
    </LockGate>
  );
};

export default OrganizationChoiceScreen;
