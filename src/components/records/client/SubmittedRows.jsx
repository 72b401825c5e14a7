import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordPages } from '../../../api/recordsApi';
import Button from '../../common/Button';
import RecordRows from './RecordRows';

const oldestSubmitted = { status: 'submitted', direction: 'asc', limit: 3 };

/** The records that have waited longest for review. */
const SubmittedRows = ({ recordType, RowComponent }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, hasMore } = useRecordPages({
    path: recordType.path,
    ...oldestSubmitted,
  });
  return (
    <>
      <RecordRows
        recordType={recordType}
        records={data?.items ?? []}
        RowComponent={RowComponent}
      />
      {hasMore && (
        <Button
          variant="secondary"
          label={t(`${recordType.listName}.reviewAll`)}
          onPress={() =>
            navigation.navigate(recordType.screens.list, {
              status: 'submitted',
            })
          }
        />
      )}
    </>
  );
};

export default SubmittedRows;
