import { useTranslation } from 'react-i18next';
import {
  serviceLogPatchSchema,
  serviceLogSubmissionSchema,
} from '../../../../rules/schemas/serviceLogs';
import Slot from '../../../components/common/Slot';
import FormField from '../../../components/fields/FormField';
import DraftBar from '../../../components/records/DraftBar';
import { useDraftActions } from '../../../hooks/useDraftActions';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { serviceLogType } from '../serviceLogType';
import ServiceLogLayout from './ServiceLogLayout';

const ServiceLogEditor = ({ log, shift }) => {
  const { t } = useTranslation();
  const { updateDraft, submitDraft } = useDraftActions(serviceLogType);
  const form = useDraftForm({
    draftKey: `serviceLog:${log.id}`,
    schema: serviceLogPatchSchema,
    defaultValues: { narrative: log.narrative },
  });
  const save = form.createSubmitHandler((values, edit) =>
    updateDraft(log, edit),
  );
  const submit = form.createSubmitHandler(async (values, edit) => {
    await updateDraft(log, edit);
    await submitDraft(log);
  }, serviceLogSubmissionSchema);

  return (
    <ServiceLogLayout
      log={log}
      shift={shift}
      onDeleted={form.discardDraft}
      footer={
        <DraftBar onSave={save} onSubmit={shift.effectiveEnd && submit} />
      }
    >
      <FormField
        form={form}
        name="narrative"
        label={t('terms.labels.narrative')}
        placeholder={t('serviceLogs.narrativePlaceholder')}
        hint={!shift.effectiveEnd && t('serviceLogs.submitAfterShift')}
        rows={7}
      />
      <Slot name="serviceLog.editorTool" log={log} shift={shift} form={form} />
    </ServiceLogLayout>
  );
};

export default ServiceLogEditor;
