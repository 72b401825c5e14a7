import { useTranslation } from 'react-i18next';
import ClientRecordPills from '../../../components/records/client/ClientRecordPills';
import DraftEditor from '../../../components/records/client/DraftEditor';
import { useCaseNoteType } from '../useCaseNoteType';
import CaseNoteFields from './CaseNoteFields';

const CaseNoteEditor = ({ record: note }) => {
  const { t } = useTranslation();
  const caseNoteType = useCaseNoteType(note.serviceDate);
  return (
    <DraftEditor
      recordType={caseNoteType}
      record={note}
      typeLabel={t(`caseNoteTypes.${note.type}`)}
      pills={<ClientRecordPills record={note} />}
      FieldsComponent={CaseNoteFields}
    />
  );
};

export default CaseNoteEditor;
