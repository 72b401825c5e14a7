import { useTranslation } from 'react-i18next';
import { signInSchema } from '../../../rules/schemas/auth';
import { useSignIn } from '../../api/authApi';
import Button from '../../components/common/Button';
import EntryStage from '../../components/common/EntryStage';
import Slot from '../../components/common/Slot';
import EmailField from '../../components/fields/EmailField';
import FormField from '../../components/fields/FormField';
import PasswordField from '../../components/fields/PasswordField';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import LanguageToggle from './components/LanguageToggle';

const SignInScreen = () => {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const signIn = useSignIn();
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
  });
  const submit = form.createSubmitHandler(async credentials =>
    sessions.open(await signIn(credentials), {
      password: credentials.password,
      offersOrganizations: true,
    }),
  );
  const [submitFromKeyboard] = useAction(submit);

  return (
    <EntryStage message={t('auth.tagline')}>
      <FormField
        form={form}
        name="email"
        as={EmailField}
        label={t('auth.email')}
        autoComplete="username"
      />
      <FormField
        form={form}
        name="password"
        as={PasswordField}
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={submitFromKeyboard}
      />
      <Button label={t('auth.signIn')} onPress={submit} />
      <Slot name="signIn.footer" />
      <LanguageToggle />
    </EntryStage>
  );
};

export default SignInScreen;
