import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteResource, useUpdateResource } from '../../api/resourceApi';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useConflictPrompt } from '../../hooks/useConflictPrompt';
import { useNewRecord } from '../../hooks/useNewRecord';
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
  const updateResource = useUpdateResource();
  const deleteResource = useDeleteResource();
  const { id: newId, createRecord } = useNewRecord(path);
  const url = `${path}/${id}`;

  const sendForm = form.createSubmitHandler((values, edit) =>
    id
      ? saveEdit(data => updateResource({ url, data }), edit)
      : createRecord(values),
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
