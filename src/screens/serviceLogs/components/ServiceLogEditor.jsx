import { useTranslation } from 'react-i18next';
import {
  serviceLogPatchSchema,
  serviceLogSubmissionSchema,
} from '../../../../rules/schemas/serviceLogs';
import Slot from '../../../components/common/Slot';
import FormField from '../../../components/fields/FormField';
import DraftBar from '../../../components/records/DraftBar';
import { useDraftEditor } from '../../../hooks/useDraftEditor';
import { serviceLogType } from '../serviceLogType';
import ServiceLogLayout from './ServiceLogLayout';

const ServiceLogEditor = ({ log, shift }) => {
  const { t } = useTranslation();
  const { form, save, submit, sendChanges } = useDraftEditor(
    serviceLogType,
    log,
    {
      draftSchema: serviceLogPatchSchema,
      submissionSchema: serviceLogSubmissionSchema,
      defaultValues: { narrative: log.narrative },
    },
  );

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
      <Slot
        name="serviceLog.editorTool"
        log={log}
        shift={shift}
        form={form}
        sendChanges={sendChanges}
      />
    </ServiceLogLayout>
  );
};

export default ServiceLogEditor;
