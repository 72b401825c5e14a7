import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { useDraftEditor } from '../../../hooks/useDraftEditor';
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
  const { form, save, submit, sendChanges, showRecord } = useDraftEditor(
    recordType,
    record,
    {
      draftSchema,
      submissionSchema,
      defaultValues: pick(record, Object.keys(draftSchema.shape)),
    },
  );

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
            onGenerated={showRecord}
          />
        }
      />
    </ClientRecordLayout>
  );
};

export default DraftEditor;
