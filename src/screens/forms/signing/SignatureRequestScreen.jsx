import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartSigning } from '../../../api/formsApi';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import SigningPanel from './SigningPanel';
import { useTokenSigning } from './useTokenSigning';

const SignatureRequestScreen = ({ id }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSigning = useStartSigning();
  const tokenRef = useRef(null);
  const getToken = useCallback(async () => {
    tokenRef.current ??= (await startSigning(id)).token;
    return tokenRef.current;
  }, [startSigning, id]);
  const signing = useTokenSigning(getToken);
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
