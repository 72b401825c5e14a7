import { useTranslation } from 'react-i18next';
import { describeAddress } from '../../../../rules/describeAddress';
import {
  countWorkedMinutes,
  describeTimes,
  isWorkable,
} from '../../../../rules/occurrences';
import {
  isStaffTimeMissing,
  listWorkedSpans,
} from '../../../../rules/staffTimes';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import IconText from '../../../components/common/IconText';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import StatusPill from '../../../components/common/StatusPill';
import SyncPill from '../../../components/common/SyncPill';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';
import OccurrenceAvatar from '../../schedule/components/OccurrenceAvatar';
import OccurrencePills from '../../schedule/components/OccurrencePills';
import ShiftButton from '../../schedule/components/ShiftButton';
import { getOccurrenceTitle } from '../../schedule/describeOccurrence';

const ShiftCard = ({ occurrence, isCurrent }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { shifts, status, groupId, clientIds } = occurrence;
  const client = useFieldData().data.clients.find(
    ({ id }) => id === clientIds[0],
  );
  const workedSpans = listWorkedSpans(occurrence);
  const address = !groupId && client?.addresses[0];

  return (
    <Card>
      <Row gap="md">
        <OccurrenceAvatar occurrence={occurrence} size={48} />
        <Stack gap="none" fills>
          <AppText variant="heading">{getOccurrenceTitle(occurrence)}</AppText>
          <AppText variant="strong" tone="brand">
            {describeTimes(format, occurrence)}
          </AppText>
        </Stack>
      </Row>
      <Stack gap="xs">
        <IconText icon="hand-heart-outline" text={occurrence.serviceName} />
        <IconText
          icon="map-marker-outline"
          text={occurrence.siteName ?? (address && describeAddress(address))}
        />
      </Stack>
      {status !== 'upcoming' && (
        <Row wraps>
          <OccurrencePills occurrence={occurrence} />
          {status === 'done' && workedSpans.length > 0 && (
            <StatusPill
              icon="timer-outline"
              label={format.toDuration(countWorkedMinutes(workedSpans))}
            />
          )}
          {occurrence.staffTime?.running && (
            <StatusPill
              tone="good"
              icon="account-clock-outline"
              label={t('staffTime.running')}
            />
          )}
          {isStaffTimeMissing(occurrence) && (
            <StatusPill
              tone="caution"
              icon="account-clock-outline"
              label={t('staffTime.missing')}
            />
          )}
          <SyncPill record={shifts.find(shift => shift.syncState) ?? {}} />
        </Row>
      )}
      {isWorkable(occurrence) && (
        <ShiftButton occurrence={occurrence} isPrimary={isCurrent} />
      )}
    </Card>
  );
};

export default ShiftCard;
