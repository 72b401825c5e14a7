import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NewRecordEditor from '../../../components/records/client/NewRecordEditor';
import { useToday } from '../../../hooks/useNow';
import { useCaseNoteType } from '../useCaseNoteType';
import CaseNoteFields from './CaseNoteFields';

const NewCaseNoteEditor = ({ clientId, type = 'case_note' }) => {
  const { language } = useTranslation().i18n;
  const [serviceDate] = useState(useToday());
  const caseNoteType = useCaseNoteType();
  return (
    <NewRecordEditor
      key={clientId}
      recordType={caseNoteType}
      clientId={clientId}
      emptyValues={{ type, serviceDate, language, body: '' }}
      FieldsComponent={CaseNoteFields}
    />
  );
};

export default NewCaseNoteEditor;
