import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { needsLog } from '../../../../rules/shiftReview';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import Section from '../../../components/common/Section';
import Slot from '../../../components/common/Slot';
import { useAction } from '../../../hooks/useAction';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import { useShiftLog } from '../useShiftLog';
import ServiceLogRow from './ServiceLogRow';

/** The user's draft logs, and their ended shifts that have no log yet. */
const UnfinishedLogsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const findOrCreateLogId = useShiftLog();
  const openLog = id => navigation.navigate('ServiceLog', { id });
  const [startLog] = useAction(async shift =>
    openLog(await findOrCreateLogId(shift)),
  );
  const { data: fieldData } = useFieldData();
  if (!fieldData) {
    return null;
  }
  const { serviceLogs, shifts } = fieldData;
  const drafts = serviceLogs.filter(log => log.status === 'draft');
  const unloggedShifts = shifts.filter(
    shift =>
      needsLog(shift) && !serviceLogs.some(log => log.shiftId === shift.id),
  );

  return (
    <Section title={t('serviceLogs.drafts')}>
      {drafts.map(log => (
        <ServiceLogRow
          key={log.id}
          record={log}
          onPress={() => openLog(log.id)}
        />
      ))}
      {unloggedShifts.map(shift => (
        <ListRow
          key={shift.id}
          leading={<IconTile icon="pencil-plus-outline" tone="caution" />}
          title={t('serviceLogs.writeFor', { name: shift.clientName })}
          subtitle={joinText(
            format.toDay(shift.serviceDate),
            format.toTimeRange(shift.effectiveStart, shift.effectiveEnd),
          )}
          onPress={() => startLog(shift)}
        />
      ))}
      {drafts.length + unloggedShifts.length === 0 && (
        <ListRow
          leading={<IconTile icon="check-all" tone="good" />}
          title={t('serviceLogs.noDrafts')}
        />
      )}
      <Slot name="home.drafts" />
    </Section>
  );
};

export default UnfinishedLogsSection;
