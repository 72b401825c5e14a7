import { useFieldData } from '../../../hooks/useFieldData';
import { useOverlaidRecords } from '../../../hooks/useOutbox';
import RecordRows from './RecordRows';

const OwnDraftRows = ({ recordType, RowComponent }) => {
  const { data: fieldData } = useFieldData();
  const records = useOverlaidRecords(
    recordType.name,
    fieldData?.[recordType.listName],
    fieldData?.deliveryMark,
  );
  return (
    <RecordRows
      recordType={recordType}
      records={records.filter(record => record.status === 'draft')}
      RowComponent={RowComponent}
    />
  );
};

export default OwnDraftRows;
