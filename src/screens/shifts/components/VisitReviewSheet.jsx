import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonBodySchema } from '../../../../rules/schemas/common';
import { confirmationSchema } from '../../../../rules/schemas/shiftReview';
import {
  findPendingCorrection,
  hasUnconfirmedEnd,
} from '../../../../rules/shiftCorrections';
import { hasUnconfirmedTimes } from '../../../../rules/shiftReview';
import { useShiftReview } from '../../../api/shiftsApi';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Sheet from '../../../components/common/Sheet';
import FormField from '../../../components/fields/FormField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNotifier } from '../../../hooks/useNotifier';
import FlagBanners from './FlagBanners';
import ReasonCodeField from './ReasonCodeField';
import ReviewFacts from './ReviewFacts';

const defaultValues = { reason: '', reasonCode: null };

/** Decides on the shift's pending correction, or else confirms its flags. */
const VisitReviewSheet = ({ shift, onClose }) => {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const reviewShift = useShiftReview();
  const [isDeclining, setIsDeclining] = useState(false);
  const form = useDraftForm({
    draftKey: `visitReview:${shift.id}`,
    schema: isDeclining ? reasonBodySchema : confirmationSchema,
    defaultValues,
  });
  const correction = findPendingCorrection(shift);
  const decision = isDeclining ? 'decline' : 'confirm';

  const submit = form.createSubmitHandler(async values => {
    const action = correction
      ? `corrections/${correction.id}/${decision}`
      : decision;
    await reviewShift({ shiftId: shift.id, action, ...values });
    notifySuccess(t(`visitReview.${decision}Done`));
    onClose();
  });

  const footer = (
    <ButtonRow>
      {correction && !hasUnconfirmedEnd(shift) && (
        <Button
          variant="secondary"
          label={t(isDeclining ? 'common.back' : 'visitReview.decline')}
          onPress={() => setIsDeclining(!isDeclining)}
        />
      )}
      <Button
        variant={isDeclining ? 'danger' : 'primary'}
        label={t(`visitReview.${decision}`)}
        onPress={submit}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t(correction ? 'visitReview.correction' : 'visitReview.visit')}
      footer={footer}
      onClose={onClose}
    >
      <ReviewFacts shift={shift} correction={correction} />
      <FlagBanners shift={shift} />
      {isDeclining ? (
        <FormField
          form={form}
          name="reason"
          label={t('visitReview.declineReason')}
          rows={2}
          autoFocus
        />
      ) : (
        hasUnconfirmedTimes(shift) && <ReasonCodeField form={form} />
      )}
    </Sheet>
  );
};

export default VisitReviewSheet;
