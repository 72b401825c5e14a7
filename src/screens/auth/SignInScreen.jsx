import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EntryStage from '../../components/common/EntryStage';
import Slot from '../../components/common/Slot';
import Stack from '../../components/common/Stack';
import { useServices } from '../../hooks/useServices';
import LanguageToggle from './components/LanguageToggle';
import ServerAddressForm from './components/ServerAddressForm';
import ServerAddressRow from './components/ServerAddressRow';
import SignInForm from './components/SignInForm';

const SignInScreen = () => {
  const { t } = useTranslation();
  const { serverUrl, asksForServerUrl } = useServices();
  const [isEditingServer, setIsEditingServer] = useState(!serverUrl);

  if (isEditingServer) {
    return (
      <EntryStage
        title={t('auth.server.title')}
        message={t('auth.server.message')}
      >
        <ServerAddressForm onDone={() => setIsEditingServer(false)} />
        <LanguageToggle />
      </EntryStage>
    );
  }
  return (
    <EntryStage message={t('auth.tagline')}>
      {asksForServerUrl && (
        <ServerAddressRow onEdit={() => setIsEditingServer(true)} />
      )}
      <SignInForm />
      <Stack gap="none">
        <Slot name="signIn.footer" />
        <LanguageToggle />
      </Stack>
    </EntryStage>
  );
};

export default SignInScreen;
