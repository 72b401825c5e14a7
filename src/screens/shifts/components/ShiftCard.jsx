import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import IconText from '../../../components/common/IconText';
import Monogram from '../../../components/common/Monogram';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import StatusPill from '../../../components/common/StatusPill';
import SyncPill from '../../../components/common/SyncPill';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeAddress, joinText } from '../../../utils/joinText';
import { isShiftOfOccurrence } from '../visitPlans';

const ShiftCard = ({ occurrence }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const { shifts, clients } = useFieldData().data;
  const shift = shifts.findLast(each => isShiftOfOccurrence(each, occurrence));
  const client = clients.find(({ id }) => id === occurrence.clientIds[0]);
  const [address] = client.addresses;

  return (
    <Card>
      <Row gap="md">
        <Monogram name={client.displayName} size={48} />
        <Stack gap="none" fills>
          <AppText variant="heading">{client.displayName}</AppText>
          <AppText variant="strong" tone="brand">
            {format.toTimeRange(occurrence.start, occurrence.end)}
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
      {!shift && (
        <Button
          icon="play"
          label={t('shifts.start')}
          onPress={() =>
            navigation.navigate('StartShift', { occurrenceId: occurrence.id })
          }
        />
      )}
      {shift && !shift.effectiveEnd && (
        <Button
          variant="secondary"
          icon="timer-outline"
          label={t('shifts.open')}
          onPress={() => navigation.navigate('ActiveShift', { id: shift.id })}
        />
      )}
      {shift?.effectiveEnd && (
        <Row wraps>
          <StatusPill
            icon="check-circle-outline"
            tone="good"
            label={joinText(t('shifts.done'), format.toDuration(shift.minutes))}
          />
          <SyncPill record={shift} />
        </Row>
      )}
    </Card>
  );
};

export default ShiftCard;
