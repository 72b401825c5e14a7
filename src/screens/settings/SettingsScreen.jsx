import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ListRow from '../../components/common/ListRow';
import Monogram from '../../components/common/Monogram';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Slot from '../../components/common/Slot';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { joinText } from '../../utils/joinText';
import OrganizationList from '../auth/components/OrganizationList';
import LanguageCard from './components/LanguageCard';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const { user, organization, organizations } = useProfile();
  const otherOrganizations = organizations.filter(
    ({ id }) => id !== organization.id,
  );

  return (
    <Screen title={t('settings.title')}>
      <ListRow
        leading={<Monogram name={user.displayName} size={52} />}
        title={user.displayName}
        subtitle={joinText(t(`terms.roles.${user.role}`), user.email)}
      />
      <LanguageCard />
      <Slot name="settings.section" />
      {otherOrganizations.length > 0 && (
        <Section title={t('settings.switchOrganization')}>
          <OrganizationList organizations={otherOrganizations} />
        </Section>
      )}
      <Button
        variant="danger"
        icon="logout"
        label={t('auth.signOut')}
        onPress={sessions.signOut}
      />
    </Screen>
  );
};

export default SettingsScreen;
