import pick from 'lodash/pick';
import { useMemo, useState } from 'react';
import { v4 as createId } from 'uuid';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';

/**
 * A draft form for `record`, or for a new one if that is undefined. `save`
 * creates it or patches its touched fields, then calls `onSaved(savedRecord)`.
 * `checkValues(values, changes)` may throw to stop the save.
 */
export function useRecordForm({
  name,
  schema,
  emptyValues,
  record,
  createRecord,
  updateRecord,
  checkValues,
  onSaved,
}) {
  const saveEdit = useConflictPrompt();
  // Saving again after a lost reply repeats this id, and so adds no second record.
  const [newId] = useState(createId);
  const defaultValues = useMemo(
    () => ({ ...emptyValues, ...pick(record, Object.keys(emptyValues)) }),
    [emptyValues, record],
  );
  const form = useDraftForm({
    draftKey: `${name}:${record?.id ?? 'new'}`,
    schema,
    defaultValues,
  });

  const save = form.createSubmitHandler(async (values, edit) => {
    await checkValues?.(values, edit.changes);
    const savedRecord = await (record
      ? saveEdit(body => updateRecord({ id: record.id, ...body }), edit)
      : createRecord({ ...values, id: newId }));
    await onSaved(savedRecord);
  });
  return { form, save };
}
