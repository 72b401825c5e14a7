import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../../rules/limits';
import { passwordLinkSchema } from '../../../../rules/schemas/auth';
import { useAcceptInvitation } from '../../../api/authApi';
import Button from '../../../components/common/Button';
import FormField from '../../../components/fields/FormField';
import PasswordField from '../../../components/fields/PasswordField';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const InvitationForm = ({ token, invitation: { hasAccount, language } }) => {
  const { t } = useTranslation();
  const { sessions, i18n } = useServices();
  const acceptInvitation = useAcceptInvitation();
  const form = useValidatedForm({
    schema: passwordLinkSchema,
    defaultValues: { token, password: '' },
  });
  const submit = form.createSubmitHandler(async values =>
    sessions.open(await acceptInvitation(values), {
      password: values.password,
    }),
  );
  const [submitFromKeyboard] = useAction(submit);

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <>
      <FormField
        form={form}
        name="password"
        as={PasswordField}
        label={t(hasAccount ? 'auth.password' : 'auth.newPassword')}
        hint={t(
          hasAccount ? 'auth.existingPasswordHint' : 'validation.tooShort',
          { limit: limits.minPasswordLength },
        )}
        autoComplete={hasAccount ? 'current-password' : 'new-password'}
        onSubmitEditing={submitFromKeyboard}
      />
      <Button
        label={t(hasAccount ? 'auth.join' : 'auth.setPassword')}
        onPress={submit}
      />
    </>
  );
};

export default InvitationForm;
