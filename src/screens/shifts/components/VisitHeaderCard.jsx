import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/common/Card';
import ClientAlerts from '../../../components/common/ClientAlerts';
import IconText from '../../../components/common/IconText';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines } from '../../../utils/joinText';

/** Who a `visit` or shift is for, and what the worker must know. It opens their profile. */
const VisitHeaderCard = ({ visit, occurrence }) => {
  const navigation = useNavigation();
  const format = useFormatter();
  const client = useFieldData().data.clients.find(
    ({ id }) => id === visit.clientId,
  );
  const plannedTimes =
    occurrence && format.toTimeRange(occurrence.start, occurrence.end);

  return (
    <Card>
      <ListRow
        isPlain
        leading={<Monogram name={visit.clientName} size={48} />}
        title={visit.clientName}
        subtitle={joinLines(visit.serviceName, plannedTimes)}
        onPress={
          client && (() => navigation.navigate('Client', { id: client.id }))
        }
      />
      {client && <ClientAlerts client={client} />}
      <IconText icon="message-text-outline" text={client?.communication} />
      <IconText icon="note-text-outline" text={occurrence?.note} />
    </Card>
  );
};

export default VisitHeaderCard;
