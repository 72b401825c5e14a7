// The parts in this directory serve case notes and incidents. Beside `name`,
// `path` and `reviewPermission`, their `recordType` has:
// - `listName`: the field data's list of drafts, and the prefix of its messages.
// - `screens`: the names of its `list`, `detail` and `create` screens.
// - `icon`, `statuses`, and the assistant's `composeType`.
// - `textField`, `draftSchema` and `submissionSchema`.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/useProfile';
import Button from '../../common/Button';
import Slot from '../../common/Slot';
import RecordListScreen from '../RecordListScreen';
import { useRecordList } from '../useRecordList';

const ClientRecordListScreen = ({
  recordType,
  RowComponent,
  DetailComponent,
}) => {
  const { listName, screens, composeType } = recordType;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission(['work-record', recordType.reviewPermission]);
  const list = useRecordList(recordType);

  return (
    <RecordListScreen
      recordType={recordType}
      list={list}
      RowComponent={RowComponent}
      DetailComponent={DetailComponent}
      serviceDateLabel={t(`${listName}.dateLabel`)}
      tools={canWrite && <Slot name="record.composeTool" type={composeType} />}
      footer={
        canWrite && (
          <Button
            icon="plus"
            label={t(`${listName}.create`)}
            onPress={() => navigation.navigate(screens.create)}
          />
        )
      }
    />
  );
};

export default ClientRecordListScreen;
