import RecordPicker from '../../../components/fields/RecordPicker';

/** A `RecordPicker` whose value is an id, which `useRecordQuery` reads back. */
const RecordIdPicker = ({
  useRecordQuery,
  value: id,
  onChange,
  onPick,
  ...props
}) => {
  const { data: record } = useRecordQuery(id, { skip: !id });
  const pickRecord = pickedRecord => {
    onPick?.(pickedRecord);
    onChange(pickedRecord.id);
  };
  return <RecordPicker {...props} value={record} onChange={pickRecord} />;
};

export default RecordIdPicker;
