import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import { getNow } from '../../../hooks/useNow';
import { useShiftLog } from '../../serviceLogs/useShiftLog';
import { useShiftActions } from '../useShiftActions';
import { useStatedTimesForm } from '../useStatedTimesForm';
import StatedTimeFields from './StatedTimeFields';

/** Starts `visit` with no fix. With an end time, it records a finished visit. */
const ManualVisitSheet = ({ visit, plannedTimes, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clockIn, clockOut } = useShiftActions();
  const findOrCreateLogId = useShiftLog();
  const form = useStatedTimesForm(
    `manualVisit:${visit.clientId}:${visit.occurrenceStart ?? 'unscheduled'}`,
    {},
    {
      clockInAt: plannedTimes?.start ?? getNow(),
      clockOutAt: plannedTimes?.end ?? null,
    },
  );

  const submit = form.createSubmitHandler(async values => {
    const { clockInAt, clockOutAt, reason } = values;
    const shift = await clockIn(visit, { at: clockInAt, fix: null, reason });
    if (!clockOutAt) {
      onClose();
      navigation.replace('ActiveShift', { id: shift.id });
      return;
    }
    const endedShift = await clockOut(shift, { at: clockOutAt, fix: null });
    const id = await findOrCreateLogId(endedShift);
    onClose();
    navigation.replace('ServiceLog', { id });
  });

  return (
    <Sheet
      title={t('manualVisit.title')}
      onClose={onClose}
      footer={<Button label={t('manualVisit.save')} onPress={submit} />}
    >
      <AppText tone="neutral">{t('manualVisit.hint')}</AppText>
      <StatedTimeFields
        form={form}
        endHint={t('corrections.emptyEndHint')}
        reasonLabel={t('manualVisit.reason')}
      />
    </Sheet>
  );
};

export default ManualVisitSheet;
