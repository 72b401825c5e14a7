import { useTranslation } from 'react-i18next';
import { signInSchema } from '../../../../rules/schemas/auth';
import { useSignIn } from '../../../api/authApi';
import Button from '../../../components/common/Button';
import EmailField from '../../../components/fields/EmailField';
import FormField from '../../../components/fields/FormField';
import PasswordField from '../../../components/fields/PasswordField';
import { useAction } from '../../../hooks/useAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useSessionStart } from '../useSessionStart';
import SignInCodeSheet from './SignInCodeSheet';

const SignInForm = () => {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { startSession, challenge } = useSessionStart();
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
  });
  const [submit] = useAction(
    form.createSubmitHandler(credentials =>
      startSession(() => signIn(credentials), {
        password: credentials.password,
        offersOrganizations: true,
      }),
    ),
  );

  return (
    <>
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
        onSubmitEditing={submit}
      />
      <Button label={t('auth.signIn')} onPress={submit} />
      {challenge && <SignInCodeSheet {...challenge} />}
    </>
  );
};

export default SignInForm;
