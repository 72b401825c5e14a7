import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { useUpdateResource } from '../api/resourceApi';
import { useConflictPrompt } from './useConflictPrompt';
import { useDraftForm } from './useDraftForm';
import { useNewRecord } from './useNewRecord';
import { useNotifier } from './useNotifier';

/**
 * A draft form for the fields of `record` that `emptyValues` names. `save`
 * patches the touched fields at `url`, or creates the record under `path` if it
 * has no `id`, and then calls `onSaved(savedRecord)`.
 * `checkValues(values, changes)` may throw to stop the save.
 */
export function useRecordForm({
  path,
  record,
  url = `${path}/${record?.id}`,
  schema,
  emptyValues,
  checkValues,
  savedMessage,
  onSaved,
}) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const saveEdit = useConflictPrompt();
  const updateResource = useUpdateResource();
  const { id: newId, createRecord } = useNewRecord(path);
  const form = useDraftForm({
    draftKey: [path ?? url, record?.clientId, record?.id].join(':'),
    schema,
    defaultValues: {
      ...emptyValues,
      ...pick(record, Object.keys(emptyValues)),
    },
  });

  const save = form.createSubmitHandler(async (values, edit) => {
    await checkValues?.({ ...values, id: record?.id ?? newId }, edit.changes);
    const savedRecord = await (record?.id
      ? saveEdit(data => updateResource({ url, data }), edit)
      : createRecord(values));
    notifySuccess(savedMessage ?? t('common.saved'));
    await onSaved(savedRecord);
  });
  return { form, save };
}
