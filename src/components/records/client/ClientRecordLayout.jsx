import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import Row from '../../common/Row';
import Screen from '../../common/Screen';
import HistoryCard from '../HistoryCard';
import RecordNotice from '../RecordNotice';
import RemoveRecordButton from '../RemoveRecordButton';

/** What a stored record's editor and its read-only view share. */
const ClientRecordLayout = ({
  recordType,
  record,
  typeLabel,
  pills,
  onDeleted,
  children,
  ...screenProps
}) => {
  const format = useFormatter();
  return (
    <Screen
      {...screenProps}
      title={record.clientName}
      subtitle={joinText(typeLabel, format.toDate(record.serviceDate))}
    >
      <Row gap="xs" wraps>
        {pills}
      </Row>
      <RecordNotice record={record} />
      {children}
      <HistoryCard record={record} />
      <RemoveRecordButton
        recordType={recordType}
        record={record}
        onDeleted={onDeleted}
      />
    </Screen>
  );
};

export default ClientRecordLayout;
