import { useTranslation } from 'react-i18next';
import { resendSchema } from '../../../../rules/schemas/workflows';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import EmailField from '../../../components/fields/EmailField';
import FormField from '../../../components/fields/FormField';
import { useNotifier } from '../../../hooks/useNotifier';
import { useSendAction } from '../../../hooks/useSendAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { workflowType } from '../recordTypes';

const ResendSheet = ({ signer, onClose }) => {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const sendAction = useSendAction(workflowType, signer.workflowId);
  const isWaiting = signer.status === 'waiting';
  const form = useValidatedForm({
    schema: resendSchema,
    defaultValues: { signerId: signer.id, email: signer.email },
  });
  const resend = form.createSubmitHandler(async body => {
    await sendAction('resend', body);
    notifySuccess(isWaiting ? t('common.saved') : t('workflows.mailQueued'));
    onClose();
  });

  return (
    <Sheet
      title={t('workflows.resendTitle', { name: signer.name })}
      footer={
        <Button
          label={isWaiting ? t('common.save') : t('workflows.resend')}
          onPress={resend}
        />
      }
      onClose={onClose}
    >
      <AppText>
        {isWaiting ? t('workflows.resendLater') : t('workflows.resendMessage')}
      </AppText>
      <FormField
        form={form}
        name="email"
        as={EmailField}
        label={t('workflows.signerEmail')}
      />
    </Sheet>
  );
};

export default ResendSheet;
