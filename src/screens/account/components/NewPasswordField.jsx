import { useTranslation } from 'react-i18next';
import { limits } from '../../../../rules/limits';
import FormField from '../../../components/fields/FormField';
import PasswordField from '../../../components/fields/PasswordField';

const NewPasswordField = props => {
  const { t } = useTranslation();
  return (
    <FormField
      name="password"
      as={PasswordField}
      label={t('auth.newPassword')}
      hint={t('validation.tooShort', { limit: limits.minPasswordLength })}
      autoComplete="new-password"
      {...props}
    />
  );
};

export default NewPasswordField;
