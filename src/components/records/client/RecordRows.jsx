import { useNavigation } from '@react-navigation/native';

/** Rows that each open their record's screen. */
const RecordRows = ({ recordType, records, RowComponent }) => {
  const navigation = useNavigation();
  return records.map(record => (
    <RowComponent
      key={record.id}
      record={record}
      onPress={() =>
        navigation.navigate(recordType.screens.detail, { id: record.id })
      }
    />
  ));
};

export default RecordRows;
