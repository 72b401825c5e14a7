import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import ClientAlerts from '../../../components/common/ClientAlerts';
import IconText from '../../../components/common/IconText';
import Monogram from '../../../components/common/Monogram';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';

/** Who a `visit` or shift is for, and what the worker must know about them. */
const VisitHeaderCard = ({ visit, occurrence }) => {
  const format = useFormatter();
  const client = useFieldData().data.clients.find(
    ({ id }) => id === visit.clientId,
  );
  const plannedTimes =
    occurrence && format.toTimeRange(occurrence.start, occurrence.end);

  return (
    <Card>
      <Row gap="md">
        <Monogram name={visit.clientName} size={52} />
        <Stack gap="none" fills>
          <AppText variant="title">{visit.clientName}</AppText>
          <AppText variant="caption">
            {joinText(visit.serviceName, plannedTimes)}
          </AppText>
        </Stack>
      </Row>
      {client && <ClientAlerts client={client} />}
      <IconText icon="message-text-outline" text={client?.communication} />
      <IconText icon="note-text-outline" text={occurrence?.note} />
    </Card>
  );
};

export default VisitHeaderCard;
