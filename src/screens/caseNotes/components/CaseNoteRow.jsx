import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import ClientRecordPills from '../../../components/records/client/ClientRecordPills';
import { useColleagueName } from '../../../components/records/useColleagueName';
import { useSortedDate } from '../../../components/records/useSortedDate';
import { joinLines, joinText } from '../../../utils/joinText';

const CaseNoteRow = ({ record: note, dateField, ...rowProps }) => {
  const { t } = useTranslation();
  const date = useSortedDate(note, dateField);
  const authorName = useColleagueName(note.authorId, note.authorName);
  return (
    <ListRow
      {...rowProps}
      leading={<Monogram name={note.clientName} />}
      title={note.clientName}
      subtitle={joinLines(
        joinText(t(`caseNoteTypes.${note.type}`), date),
        authorName,
        note.returnReason,
      )}
    >
      <ClientRecordPills record={note} />
    </ListRow>
  );
};

export default CaseNoteRow;
