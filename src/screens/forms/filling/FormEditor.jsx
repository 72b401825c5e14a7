import { useTranslation } from 'react-i18next';
import {
  acceptsStaffValue,
  describeField,
  isSignerField,
} from '../../../../rules/forms';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Slot from '../../../components/common/Slot';
import FormField from '../../../components/fields/FormField';
import ClientRecordPills from '../../../components/records/client/ClientRecordPills';
import ExportPdfButton from '../../../components/records/ExportPdfButton';
import RemoveRecordButton from '../../../components/records/RemoveRecordButton';
import { useLocale } from '../../../hooks/useLocale';
import FieldInput from '../components/FieldInput';
import FieldValue from '../components/FieldValue';
import { formType } from '../recordTypes';
import FormEditorBar from './FormEditorBar';
import { useFormDraft } from './useFormDraft';

const FormEditor = ({ record }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { form, saveDraft, saveComplete } = useFormDraft(record);

  const renderField = field =>
    acceptsStaffValue(field) ? (
      <FormField
        key={field.key}
        form={form}
        name={field.key}
        as={FieldInput}
        field={isSignerField(field) ? { ...field, required: false } : field}
        hint={isSignerField(field) ? t('forms.signerMayChange') : undefined}
      />
    ) : (
      <FieldValue key={field.key} field={describeField(locale, field)} />
    );

  return (
    <Screen
      title={record.name}
      subtitle={record.clientName}
      actions={
        <ExportPdfButton
          url={`${formType.path}/${record.id}/pdf`}
          onBeforeExport={saveDraft}
        />
      }
      footer={
        <FormEditorBar
          record={record}
          saveDraft={saveDraft}
          saveComplete={saveComplete}
        />
      }
    >
      <Row gap="xs" wraps>
        <ClientRecordPills record={record} />
      </Row>
      <Slot
        name="form.editorTool"
        record={record}
        sendChanges={saveDraft}
        onGenerated={({ values }) => form.applySavedValues(values)}
      />
      {record.fields.map(renderField)}
      <RemoveRecordButton
        recordType={formType}
        record={record}
        onDeleted={form.discardDraft}
      />
    </Screen>
  );
};

export default FormEditor;
