import { useTranslation } from 'react-i18next';
import { reasonBodySchema } from '../../../rules/schemas/common';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import FormField from '../fields/FormField';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Sheet from './Sheet';

const ConfirmationSheet = ({
  title,
  message,
  confirmLabel,
  isDestructive,
  reasonLabel,
  onConfirm,
  onAnswer,
}) => {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: reasonLabel ? reasonBodySchema : reasonBodySchema.partial(),
  });
  const [confirm, isConfirming] = useAction(
    form.createSubmitHandler(async answer => {
      await onConfirm?.(answer);
      onAnswer(answer);
    }),
  );
  // A running `onConfirm` can't be aborted.
  const cancel = () => {
    if (!isConfirming) {
      onAnswer(null);
    }
  };

  const footer = (
    <ButtonRow>
      <Button
        variant="text"
        label={t('common.cancel')}
        disabled={isConfirming}
        onPress={cancel}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={confirm}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      closesOnScrim={!reasonLabel}
      onClose={cancel}
    >
      {message && <AppText>{message}</AppText>}
      {reasonLabel && (
        <FormField
          form={form}
          name="reason"
          label={reasonLabel}
          rows={3}
          autoFocus
        />
      )}
    </Sheet>
  );
};

export default ConfirmationSheet;
