import { useTranslation } from 'react-i18next';
import { useFieldData } from '../../../hooks/useFieldData';
import { useProfile } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import QueryScreen from '../../common/QueryScreen';
import { isEditableDraft } from '../isEditableDraft';

/** Shows the record in `EditorComponent` if the user may change it. */
const ClientRecordDetail = ({
  recordType,
  id,
  EditorComponent,
  ViewComponent,
}) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { data: fieldData } = useFieldData();
  const ownDraft = fieldData?.[recordType.listName].find(
    draft => draft.id === id,
  );
  const query = useRecord(recordType, id, {
    fallback: ownDraft && { ...ownDraft, deliveryMark: fieldData.deliveryMark },
  });

  const renderRecord = record => {
    const Component = isEditableDraft(user, record, recordType)
      ? EditorComponent
      : ViewComponent;
    return <Component key={record.id} record={record} />;
  };

  return (
    <QueryScreen title={t(`${recordType.listName}.title`)} query={query}>
      {renderRecord}
    </QueryScreen>
  );
};

export default ClientRecordDetail;
