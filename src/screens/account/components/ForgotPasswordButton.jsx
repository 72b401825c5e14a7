import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';

const ForgotPasswordButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      label={t('account.forgotPassword')}
      onPress={() => navigation.navigate('ResetRequest')}
    />
  );
};

export default ForgotPasswordButton;
