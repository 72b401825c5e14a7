import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../../hooks/useDraftActions';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useFlushRecord } from '../../../hooks/useFlushRecord';
import Slot from '../../common/Slot';
import DraftBar from '../DraftBar';
import ExportPdfButton from '../ExportPdfButton';
import ClientRecordLayout from './ClientRecordLayout';

/** Edits a stored draft with `<FieldsComponent form clientId textTool />`, under `children`. */
const DraftEditor = ({
  recordType,
  record,
  FieldsComponent,
  children,
  ...layoutProps
}) => {
  const { listName, draftSchema, submissionSchema } = recordType;
  const { t } = useTranslation();
  const flushRecord = useFlushRecord();
  const { updateDraft, submitDraft } = useDraftActions(recordType);
  const form = useDraftForm({
    draftKey: `${recordType.name}:${record.id}`,
    schema: draftSchema,
    defaultValues: pick(record, Object.keys(draftSchema.shape)),
  });
  const save = form.createSubmitHandler((values, edit) =>
    updateDraft(record, edit),
  );
  const submit = form.createSubmitHandler(async (values, edit) => {
    await updateDraft(record, edit);
    await submitDraft(record);
  }, submissionSchema);

  /** Resolves once the server has the draft as it is on screen. */
  async function sendChanges() {
    await save();
    await flushRecord(record.id);
  }

  return (
    <ClientRecordLayout
      {...layoutProps}
      recordType={recordType}
      record={record}
      onDeleted={form.discardDraft}
      actions={
        <ExportPdfButton
          url={`${recordType.path}/${record.id}/pdf`}
          onBeforeExport={sendChanges}
        />
      }
      footer={
        <DraftBar
          onSave={save}
          onSubmit={submit}
          submitLabel={t(`${listName}.submit`)}
          submittedMessage={t(`${listName}.submitted`)}
        />
      }
    >
      {children}
      <FieldsComponent
        form={form}
        clientId={record.clientId}
        textTool={
          <Slot
            name="record.textTool"
            recordType={recordType}
            record={record}
            sendChanges={sendChanges}
          />
        }
      />
    </ClientRecordLayout>
  );
};

export default DraftEditor;
