import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isCancelled } from '../../../../rules/shiftReview';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import RecordStatusPill from '../../../components/records/RecordStatusPill';
import { useAction } from '../../../hooks/useAction';
import { useFieldData } from '../../../hooks/useFieldData';
import ServiceLogPills from '../../serviceLogs/components/ServiceLogPills';
import { useShiftLog } from '../../serviceLogs/useShiftLog';

/** Leads to the shift's log, or starts it for someone who may write it. */
const ShiftLogRow = ({ shift, isOwn }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findOrCreateLogId = useShiftLog();
  const openLog = id =>
    navigation.navigate('ServiceLog', { id }, { pop: true });
  const [startLog] = useAction(async () =>
    openLog(await findOrCreateLogId(shift)),
  );
  const log =
    useFieldData().data?.serviceLogs.find(each => each.shiftId === shift.id) ??
    shift.log ??
    (isOwn && shift.logId && { id: shift.logId, status: shift.logStatus });
  const leading = <IconTile icon="clipboard-text-clock-outline" />;

  if (log) {
    return (
      <ListRow
        leading={leading}
        title={t('serviceLogs.one')}
        onPress={() => openLog(log.id)}
      >
        <ServiceLogPills log={{ ...log, flagged: false }} />
      </ListRow>
    );
  }
  // Billing staff see that a log exists, but may not read it.
  if (['submitted', 'approved'].includes(shift.logStatus)) {
    return (
      <ListRow leading={leading} title={t('serviceLogs.one')}>
        <RecordStatusPill record={{ status: shift.logStatus }} />
      </ListRow>
    );
  }
  if (isCancelled(shift)) {
    return null;
  }
  const values = { name: shift.staffName };
  return isOwn || shift.canTakeOverLog ? (
    <ListRow
      leading={leading}
      title={t('shifts.writeLog')}
      subtitle={!isOwn && t('shifts.workerLeft', values)}
      onPress={startLog}
    />
  ) : (
    <ListRow
      leading={leading}
      title={t('shifts.noLog')}
      subtitle={t('shifts.logAwaited', values)}
    />
  );
};

export default ShiftLogRow;
