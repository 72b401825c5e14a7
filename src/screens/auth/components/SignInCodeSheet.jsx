import { useTranslation } from 'react-i18next';
import { signInCodeSchema } from '../../../../rules/schemas/auth';
import { useVerifySignInCode } from '../../../api/authApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import FormField from '../../../components/fields/FormField';
import { useAction } from '../../../hooks/useAction';
import { useNotifier } from '../../../hooks/useNotifier';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const schema = signInCodeSchema.pick({ code: true });

const SignInCodeSheet = ({
  challengeToken,
  email,
  onVerified,
  onResend,
  onClose,
}) => {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const verifyCode = useVerifySignInCode();
  const form = useValidatedForm({ schema, defaultValues: { code: '' } });
  const [submit] = useAction(
    form.createSubmitHandler(async ({ code }) =>
      onVerified(await verifyCode({ challengeToken, code })),
    ),
  );

  async function resendCode() {
    await onResend();
    form.reset();
    notifySuccess(t('auth.code.resent'));
  }

  const footer = (
    <>
      <Button label={t('auth.code.verify')} onPress={submit} />
      <Button
        variant="text"
        label={t('auth.code.resend')}
        onPress={resendCode}
      />
    </>
  );

  return (
    <Sheet title={t('auth.code.title')} footer={footer} onClose={onClose}>
      <AppText>{t('auth.code.message', { email })}</AppText>
      <FormField
        form={form}
        name="code"
        label={t('auth.code.label')}
        icon="shield-key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
};

export default SignInCodeSheet;
