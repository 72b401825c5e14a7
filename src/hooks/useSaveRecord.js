import { useTranslation } from 'react-i18next';
import { useUpdateResource } from '../api/resourceApi';
import { useConflictPrompt } from './useConflictPrompt';
import { useNewRecord } from './useNewRecord';
import { useNotifier } from './useNotifier';

/**
 * Returns the submit handler of a `useDraftForm`. It patches the touched fields
 * at `url`, by default that of the record `id` under `path`. With neither, it
 * creates a record under `path`. Then it calls `onSaved(savedRecord)`.
 * `checkValues(values, changes)` may throw to stop the save.
 */
export function useSaveRecord(
  form,
  { path, id, url = id && `${path}/${id}`, checkValues, savedMessage, onSaved },
) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const saveEdit = useConflictPrompt();
  const updateResource = useUpdateResource();
  const { id: newId, createRecord } = useNewRecord(path);

  return form.createSubmitHandler(async (values, edit) => {
    await checkValues?.({ ...values, id: id ?? newId }, edit.changes);
    const savedRecord = await (url
      ? saveEdit(data => updateResource({ url, data }), edit)
      : createRecord(values));
    notifySuccess(savedMessage ?? t('common.saved'));
    await onSaved(savedRecord);
  });
}
