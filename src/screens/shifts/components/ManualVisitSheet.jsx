import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import IconText from '../../../components/common/IconText';
import Sheet from '../../../components/common/Sheet';
import { getNow } from '../../../hooks/useNow';
import { useShiftLog } from '../../serviceLogs/useShiftLog';
import { useShiftActions } from '../useShiftActions';
import { useStatedTimesForm } from '../useStatedTimesForm';
import StatedTimeFields from './StatedTimeFields';

/**
 * Starts `visits` with no fix: one, or one for each client of a group. With an end
 * time, it records them as finished.
 */
const ManualVisitSheet = ({ visits, plannedTimes, onClose }) => {
  const [{ groupId, clientId, occurrenceStart }] = visits;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clockIn, clockOut } = useShiftActions();
  const findOrCreateLogId = useShiftLog();
  const form = useStatedTimesForm(
    `manualVisit:${groupId ?? clientId}:${occurrenceStart ?? 'unscheduled'}`,
    {},
    {
      clockInAt: plannedTimes?.start ?? getNow(),
      clockOutAt: plannedTimes?.end ?? null,
    },
  );

  async function recordVisit(visit, { clockInAt, clockOutAt, reason }) {
    const shift = await clockIn(visit, { at: clockInAt, fix: null, reason });
    if (!clockOutAt) {
      return { shiftId: shift.id };
    }
    const endedShift = await clockOut(shift, { at: clockOutAt, fix: null });
    return { shiftId: shift.id, logId: await findOrCreateLogId(endedShift) };
  }

  async function recordGroup(values) {
    for (const visit of visits) {
      await recordVisit(visit, values);
    }
    onClose();
  }

  async function recordAndOpenVisit(values) {
    const { shiftId, logId } = await recordVisit(visits[0], values);
    onClose();
    navigation.replace(logId ? 'ServiceLog' : 'ActiveShift', {
      id: logId ?? shiftId,
    });
  }

  const submit = form.createSubmitHandler(
    groupId ? recordGroup : recordAndOpenVisit,
  );

  return (
    <Sheet
      title={t('manualVisit.title')}
      onClose={onClose}
      footer={<Button label={t('manualVisit.save')} onPress={submit} />}
    >
      <AppText tone="neutral">{t('manualVisit.hint')}</AppText>
      {Boolean(groupId) && (
        <IconText
          icon="account-group-outline"
          text={visits.map(visit => visit.clientName).join(', ')}
        />
      )}
      <StatedTimeFields
        form={form}
        endHint={t('corrections.emptyEndHint')}
        reasonLabel={t('manualVisit.reason')}
      />
    </Sheet>
  );
};

export default ManualVisitSheet;
