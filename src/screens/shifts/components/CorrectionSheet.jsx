import { useTranslation } from 'react-i18next';
import { useShiftReview } from '../../../api/shiftsApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import { useNotifier } from '../../../hooks/useNotifier';
import { useProfile } from '../../../hooks/useProfile';
import { useShiftActions } from '../useShiftActions';
import { useStatedTimesForm } from '../useStatedTimesForm';
import ReasonCodeField from './ReasonCodeField';
import StatedTimeFields from './StatedTimeFields';

/** The worker asks through the outbox. A reviewer's correction counts at once. */
const CorrectionSheet = ({ shift, onRequested, onClose }) => {
  const { t } = useTranslation();
  const isOwn = useProfile().user.id === shift.staffId;
  const { notifyQueued, notifySuccess } = useNotifier();
  const { requestCorrection } = useShiftActions();
  const reviewShift = useShiftReview();
  const form = useStatedTimesForm(`correction:${shift.id}`, shift);

  const sendRequest = async values => {
    const updatedShift = await requestCorrection(shift, values);
    notifyQueued(t('corrections.requested'));
    await onRequested?.(updatedShift);
  };
  const saveCorrection = async values => {
    const target = { shiftId: shift.id, action: 'corrections' };
    await reviewShift({ ...target, ...values, confirm: true });
    notifySuccess(t('corrections.corrected'));
  };
  const submit = form.createSubmitHandler(async values => {
    await (isOwn ? sendRequest : saveCorrection)(values);
    onClose();
  });

  return (
    <Sheet
      title={t(isOwn ? 'corrections.ask' : 'corrections.correct')}
      onClose={onClose}
      footer={
        <Button
          label={t(isOwn ? 'corrections.send' : 'common.save')}
          onPress={submit}
        />
      }
    >
      <AppText tone="neutral">
        {t(isOwn ? 'corrections.askHint' : 'corrections.correctHint', {
          client: shift.clientName,
          staff: shift.staffName,
        })}
      </AppText>
      <StatedTimeFields
        form={form}
        endHint={!shift.effectiveEnd && t('corrections.emptyEndHint')}
      />
      {!isOwn && <ReasonCodeField form={form} />}
    </Sheet>
  );
};

export default CorrectionSheet;
