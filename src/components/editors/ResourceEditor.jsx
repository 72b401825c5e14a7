import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as createId } from 'uuid';
import {
  useCreateResource,
  useDeleteResource,
  useUpdateResource,
} from '../../api/resourceApi';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useConflictPrompt } from '../../hooks/useConflictPrompt';
import { useNotifier } from '../../hooks/useNotifier';
import Button from '../common/Button';
import Screen from '../common/Screen';

/**
 * A screen that saves a `useDraftForm` online: as a new record under `path`, or
 * as changes to the record `id`. With `deleteTitle` that record can be deleted.
 * `onCreated(record)` and `onDeleted()` replace going back.
 */
const ResourceEditor = ({
  form,
  path,
  id,
  deleteTitle,
  onCreated,
  onDeleted,
  children,
  ...screenProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifySuccess } = useNotifier();
  const askConfirmation = useConfirmation();
  const saveEdit = useConflictPrompt();
  const createResource = useCreateResource();
  const updateResource = useUpdateResource();
  const deleteResource = useDeleteResource();
  // Saving again after a lost reply must not make a second record.
  const [newId] = useState(() => createId());
  const url = `${path}/${id}`;

  const sendForm = form.createSubmitHandler((values, edit) =>
    id
      ? saveEdit(data => updateResource({ url, data }), edit)
      : createResource({ url: path, data: { ...values, id: newId } }),
  );

  const save = async () => {
    await sendForm();
    notifySuccess(t('common.saved'));
    if (!id && onCreated) {
      onCreated({ ...form.getValues(), id: newId });
    } else {
      navigation.goBack();
    }
  };

  const confirmDelete = () =>
    askConfirmation({
      title: deleteTitle,
      confirmLabel: t('common.delete'),
      isDestructive: true,
      async onConfirm() {
        await deleteResource(url);
        form.discardDraft();
        (onDeleted ?? navigation.goBack)();
      },
    });

  return (
    <Screen
      {...screenProps}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {children}
      {Boolean(id && deleteTitle) && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={confirmDelete}
        />
      )}
    </Screen>
  );
};

export default ResourceEditor;
