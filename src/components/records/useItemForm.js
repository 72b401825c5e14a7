import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as createId } from 'uuid';
import { useCreateItem, useUpdateItem } from '../../api/clientRecordApi';
import { useConflictPrompt } from '../../hooks/useConflictPrompt';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useNotifier } from '../../hooks/useNotifier';

/**
 * Returns the `form` and `save` of a sheet that edits `item` under `path`. An
 * `item` with no `id` is new. `emptyValues` names the fields.
 */
export function useItemForm({ path, item, schema, emptyValues, onSaved }) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const [newId] = useState(createId);
  const createItem = useCreateItem();
  const updateItem = useUpdateItem();
  const saveEdit = useConflictPrompt();
  const form = useDraftForm({
    draftKey: [path, item.clientId, item.id].join(':'),
    schema,
    defaultValues: { ...emptyValues, ...pick(item, Object.keys(emptyValues)) },
  });
  const sendPatch = body => updateItem({ ...body, path, id: item.id });
  const save = form.createSubmitHandler(async (values, edit) => {
    await (item.id
      ? saveEdit(sendPatch, edit)
      : createItem({ ...values, path, id: newId }));
    notifySuccess(t('common.saved'));
    onSaved();
  });
  return { form, save };
}
