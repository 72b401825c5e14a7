import { useTranslation } from 'react-i18next';
import { isOwnRecord } from '../../../../rules/recordAccess';
import {
  serviceLogPatchSchema,
  serviceLogSubmissionSchema,
} from '../../../../rules/schemas/serviceLogs';
import Banner from '../../../components/common/Banner';
import Slot from '../../../components/common/Slot';
import FormField from '../../../components/fields/FormField';
import DraftBar from '../../../components/records/DraftBar';
import { useDraftEditor } from '../../../hooks/useDraftEditor';
import { useProfile } from '../../../hooks/useProfile';
import { serviceLogType } from '../serviceLogType';
import ServiceLogLayout from './ServiceLogLayout';

const ServiceLogEditor = ({ log, shift }) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { form, save, submit, sendChanges, showRecord } = useDraftEditor(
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
      {!isOwnRecord(user, log) && (
        <Banner
          icon="account-edit-outline"
          message={t('serviceLogs.takeover')}
        />
      )}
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
        onGenerated={showRecord}
      />
    </ServiceLogLayout>
  );
};

export default ServiceLogEditor;
