import { useTranslation } from 'react-i18next';
import { newCorrectionSchema } from '../../../../rules/schemas/shiftReview';
import { useShiftReview } from '../../../api/shiftsApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import FormField from '../../../components/fields/FormField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import ReasonCodeField from './ReasonCodeField';

const defaultValues = { reason: '', reasonCode: null };

/** Corrects a visit that didn't happen to zero minutes. */
const CancelVisitSheet = ({ shift, onClose }) => {
  const { t } = useTranslation();
  const reviewShift = useShiftReview();
  const form = useDraftForm({
    draftKey: `visitCancellation:${shift.id}`,
    schema: newCorrectionSchema,
    defaultValues,
  });
  const submit = form.createSubmitHandler(async values => {
    await reviewShift({
      shiftId: shift.id,
      action: 'corrections',
      ...values,
      clockOutAt: shift.effectiveStart,
      confirm: true,
    });
    onClose();
  });

  return (
    <Sheet
      title={t('corrections.cancelVisit')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('corrections.countAsZero')}
          onPress={submit}
        />
      }
    >
      <AppText>{t('corrections.cancelHint')}</AppText>
      <FormField
        form={form}
        name="reason"
        label={t('corrections.reason')}
        rows={2}
      />
      <ReasonCodeField form={form} />
    </Sheet>
  );
};

export default CancelVisitSheet;
