import { useTranslation } from 'react-i18next';
import { passwordChangeSchema } from '../../../../rules/schemas/auth';
import { useChangePassword } from '../../../api/authApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import FormField from '../../../components/fields/FormField';
import PasswordField from '../../../components/fields/PasswordField';
import { useAction } from '../../../hooks/useAction';
import { useNotifier } from '../../../hooks/useNotifier';
import { useServices } from '../../../hooks/useServices';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import NewPasswordField from './NewPasswordField';

const PasswordChangeSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const { notifySuccess } = useNotifier();
  const changePassword = useChangePassword();
  const form = useValidatedForm({ schema: passwordChangeSchema });
  const [submit] = useAction(
    form.createSubmitHandler(async values => {
      await changePassword(values);
      await sessions.adoptPassword(values.password);
      notifySuccess(t('account.wasChanged'));
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('account.changePassword')}
      footer={<Button label={t('common.save')} onPress={submit} />}
      onClose={onClose}
    >
      <AppText>{t('account.changeMessage')}</AppText>
      <FormField
        form={form}
        name="currentPassword"
        as={PasswordField}
        label={t('account.currentPassword')}
      />
      <NewPasswordField form={form} onSubmitEditing={submit} />
    </Sheet>
  );
};

export default PasswordChangeSheet;
