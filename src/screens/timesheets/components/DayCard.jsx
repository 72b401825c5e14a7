import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { getEntryKind } from '../../../../rules/timesheets';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines } from '../../../utils/joinText';
import { entryIcons } from '../timesheetType';

const DayCard = ({ date, entries, onEntryPress, onStaffTimePress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();

  function getShiftPressHandler({ staffTime, clientId, shiftId }) {
    if (staffTime) {
      return () => onStaffTimePress(staffTime);
    }
    return clientId
      ? () => navigation.navigate('Shift', { id: shiftId })
      : undefined;
  }

  const describeShift = entry => ({
    title:
      entry.clientName ??
      t(entry.shiftId ? 'timesheets.unnamedClient' : 'staffTime.entry'),
    subtitle: joinLines(
      entry.serviceName,
      format.toTimeRange(entry.start, entry.end),
      entry.sharedMinutes > 0 &&
        t('timesheets.sharedTime', {
          duration: format.toDuration(entry.sharedMinutes),
        }),
    ),
    onPress: getShiftPressHandler(entry),
  });

  const describeManualEntry = entry => ({
    title: t(`timesheets.kinds.${getEntryKind(entry)}`),
    subtitle: entry.note,
    onPress: onEntryPress ? () => onEntryPress(entry.id) : undefined,
  });

  const renderEntry = entry => {
    const isShift = entry.source === 'shift';
    return (
      <ListRow
        key={entry.id}
        isPlain
        {...(isShift ? describeShift(entry) : describeManualEntry(entry))}
        leading={
          <IconTile
            icon={entryIcons[getEntryKind(entry)]}
            tone={isShift ? 'brand' : 'notice'}
            size={36}
          />
        }
        trailing={
          <AppText variant="label" isNumeric>
            {format.toDuration(entry.minutes)}
          </AppText>
        }
      >
        {entry.unconfirmed && (
          <StatusPill
            icon="clock-edit-outline"
            tone="caution"
            label={t('timesheets.unconfirmed')}
          />
        )}
      </ListRow>
    );
  };

  return (
    <Card
      title={format.toDay(date)}
      action={
        <AppText variant="strong" isNumeric>
          {format.toDuration(sumBy(entries, 'minutes'))}
        </AppText>
      }
    >
      {entries.map(renderEntry)}
    </Card>
  );
};

export default DayCard;
