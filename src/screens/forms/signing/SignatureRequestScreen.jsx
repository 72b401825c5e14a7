import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import SigningPanel from './SigningPanel';
import { useRequestSigning } from './useRequestSigning';

const SignatureRequestScreen = ({ id }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signing = useRequestSigning(id);
  const isFinished = signing.page !== null && !signing.page.form;

  return (
    <Screen
      title={t('signatureRequests.sign')}
      contentKey={signing.page?.state}
      footer={
        isFinished && (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <Card>
        <SigningPanel signing={signing} />
      </Card>
    </Screen>
  );
};

export default SignatureRequestScreen;
