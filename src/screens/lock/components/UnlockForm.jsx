import { useTranslation } from 'react-i18next';
import { passwordCheckSchema } from '../../../../rules/schemas/auth';
import Button from '../../../components/common/Button';
import FormField from '../../../components/fields/FormField';
import PasswordField from '../../../components/fields/PasswordField';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import ProfileRow from './ProfileRow';

const UnlockForm = ({ profile, autoFocus }) => {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const form = useValidatedForm({ schema: passwordCheckSchema });
  const [submit] = useAction(
    form.createSubmitHandler(({ password }) =>
      sessions.unlock(profile, password),
    ),
  );

  return (
    <>
      <ProfileRow profile={profile} />
      <FormField
        form={form}
        name="password"
        as={PasswordField}
        label={t('auth.password')}
        autoFocus={autoFocus}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        icon="lock-open-outline"
        label={t('lock.unlock')}
        onPress={submit}
      />
    </>
  );
};

export default UnlockForm;
