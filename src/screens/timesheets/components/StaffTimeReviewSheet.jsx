import { useTranslation } from 'react-i18next';
import { staffTimeCorrectionSchema } from '../../../../rules/schemas/attendance';
import { useRecordAction } from '../../../api/recordsApi';
import Button from '../../../components/common/Button';
import FactList from '../../../components/common/FactList';
import Sheet from '../../../components/common/Sheet';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotifier } from '../../../hooks/useNotifier';
import { usePermission } from '../../../hooks/useProfile';
import CorrectionEntry from '../../shifts/components/CorrectionEntry';
import StatedTimeFields from '../../shifts/components/StatedTimeFields';
import { timesheetType } from '../timesheetType';

/** A worker's own time with a group as they recorded it. An approver can correct it. */
const StaffTimeReviewSheet = ({ timesheetId, staffTime, onClose }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { notifySuccess } = useNotifier();
  const isApprover = usePermission(timesheetType.reviewPermission);
  const sendAction = useRecordAction();
  const form = useDraftForm({
    draftKey: `staffTimeCorrection:${staffTime.id}`,
    schema: staffTimeCorrectionSchema,
    defaultValues: {
      staffTimeId: staffTime.id,
      clockInAt: staffTime.effectiveStart,
      clockOutAt: staffTime.effectiveEnd,
      reason: '',
    },
  });

  const submit = form.createSubmitHandler(async values => {
    await sendAction({
      path: timesheetType.path,
      id: timesheetId,
      action: 'staff-time-corrections',
      ...values,
    });
    notifySuccess(t('staffTime.confirmed'));
    onClose();
  });

  const describeDistance = meters =>
    meters === null
      ? t('staffTime.noLocation')
      : t('terms.fromAddress', { distance: format.toDistance(meters) });

  const facts = ['clockIn', 'clockOut'].map(event => {
    const at = staffTime[`${event}At`];
    return {
      label: t(`terms.labels.${event}`),
      value: at ? format.toTime(at) : t('shifts.notCaptured'),
      detail: at && describeDistance(staffTime[`${event}DistanceM`]),
    };
  });

  return (
    <Sheet
      title={t('staffTime.entry')}
      footer={
        isApprover && <Button label={t('staffTime.confirm')} onPress={submit} />
      }
      onClose={onClose}
    >
      <FactList facts={facts} />
      {staffTime.corrections.map(correction => (
        <CorrectionEntry key={correction.id} correction={correction} />
      ))}
      {isApprover && <StatedTimeFields form={form} />}
    </Sheet>
  );
};

export default StaffTimeReviewSheet;
