import { useTranslation } from 'react-i18next';
import { languageNames } from '../../../../rules/languages';
import { getDisplayStatus } from '../../../../rules/statusTransitions';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import Slot from '../../../components/common/Slot';
import ClientRecordLayout from '../../../components/records/client/ClientRecordLayout';
import ClientRecordPills from '../../../components/records/client/ClientRecordPills';
import ExportPdfButton from '../../../components/records/ExportPdfButton';
import ReviewBar from '../../../components/records/ReviewBar';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePermission } from '../../../hooks/useProfile';
import { joinText } from '../../../utils/joinText';
import { caseNoteType } from '../caseNoteType';

const CaseNoteView = ({ record: note }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const isSent = !note.syncState;
  const canReview =
    usePermission(caseNoteType.reviewPermission) &&
    isSent &&
    getDisplayStatus(note) === 'submitted';

  return (
    <ClientRecordLayout
      recordType={caseNoteType}
      record={note}
      typeLabel={t(`caseNoteTypes.${note.type}`)}
      pills={<ClientRecordPills record={note} />}
      actions={isSent && <ExportPdfButton url={`/case-notes/${note.id}/pdf`} />}
      footer={
        canReview && <ReviewBar recordType={caseNoteType} record={note} />
      }
    >
      <Card>
        <ListRow
          isPlain
          leading={<Monogram name={note.authorName} />}
          title={note.authorName}
          subtitle={joinText(
            format.toDateTime(note.createdAt),
            languageNames[note.language],
          )}
        />
        <AppText selectable>{note.body}</AppText>
        <Slot name="record.textTool" recordType={caseNoteType} record={note} />
      </Card>
    </ClientRecordLayout>
  );
};

export default CaseNoteView;
