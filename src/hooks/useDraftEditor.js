import pick from 'lodash/pick';
import { useDraftActions } from './useDraftActions';
import { useDraftForm } from './useDraftForm';
import { useFlushRecord } from './useFlushRecord';

/** Returns the `form` for the stored draft `record`, and its handlers. */
export function useDraftEditor(
  recordType,
  record,
  { draftSchema, submissionSchema, defaultValues },
) {
  const flushRecord = useFlushRecord();
  const { updateDraft, submitDraft } = useDraftActions(recordType);
  const form = useDraftForm({
    draftKey: `${recordType.name}:${record.id}`,
    schema: draftSchema,
    defaultValues,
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

  const showRecord = savedRecord =>
    form.applySavedValues(pick(savedRecord, Object.keys(defaultValues)));

  return { form, save, submit, sendChanges, showRecord };
}
