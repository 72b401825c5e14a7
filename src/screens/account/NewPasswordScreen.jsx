import { useTranslation } from 'react-i18next';
import { passwordLinkSchema } from '../../../rules/schemas/auth';
import { useResetPassword } from '../../api/authApi';
import Button from '../../components/common/Button';
import EntryStage from '../../components/common/EntryStage';
import { useAction } from '../../hooks/useAction';
import { useNotifier } from '../../hooks/useNotifier';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { leaveLinkScreen } from '../auth/leaveLinkScreen';
import NewPasswordField from './components/NewPasswordField';

const NewPasswordScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const resetPassword = useResetPassword();
  const form = useValidatedForm({
    schema: passwordLinkSchema,
    defaultValues: { token: route.params.token },
  });
  const [submit] = useAction(
    form.createSubmitHandler(async values => {
      await resetPassword(values);
      notifySuccess(t('account.wasReset'));
      leaveLinkScreen(navigation);
    }),
  );

  return (
    <EntryStage
      title={t('account.resetTitle')}
      message={t('account.resetMessage')}
    >
      <NewPasswordField form={form} onSubmitEditing={submit} />
      <Button label={t('auth.setPassword')} onPress={submit} />
      <Button
        variant="text"
        label={t('auth.openKithline')}
        onPress={() => leaveLinkScreen(navigation)}
      />
    </EntryStage>
  );
};

export default NewPasswordScreen;
