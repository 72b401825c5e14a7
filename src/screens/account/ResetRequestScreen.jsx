import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resetRequestSchema } from '../../../rules/schemas/auth';
import { useRequestPasswordReset } from '../../api/authApi';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import EntryStage from '../../components/common/EntryStage';
import EmailField from '../../components/fields/EmailField';
import FormField from '../../components/fields/FormField';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const ResetRequestScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const [requestedEmail, setRequestedEmail] = useState(null);
  const form = useValidatedForm({ schema: resetRequestSchema });
  const [submit] = useAction(
    form.createSubmitHandler(async values => {
      await requestReset(values);
      setRequestedEmail(values.email);
    }),
  );

  return (
    <EntryStage
      title={t('account.requestTitle')}
      message={!requestedEmail && t('account.requestMessage')}
    >
      {requestedEmail ? (
        <Banner
          tone="good"
          icon="email-check-outline"
          title={t('account.requestedTitle')}
          message={t('account.requestedMessage', { email: requestedEmail })}
        />
      ) : (
        <>
          <FormField
            form={form}
            name="email"
            as={EmailField}
            label={t('auth.email')}
            autoComplete="username"
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
          <Button label={t('account.sendLink')} onPress={submit} />
        </>
      )}
      <Button
        variant="text"
        label={t('account.backToSignIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </EntryStage>
  );
};

export default ResetRequestScreen;
