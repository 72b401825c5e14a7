import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteResource } from '../../api/resourceApi';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSaveRecord } from '../../hooks/useSaveRecord';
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
  const askConfirmation = useConfirmation();
  const deleteResource = useDeleteResource();
  const save = useSaveRecord(form, {
    path,
    id,
    onSaved: record =>
      !id && onCreated ? onCreated(record) : navigation.goBack(),
  });

  const confirmDelete = () =>
    askConfirmation({
      title: deleteTitle,
      confirmLabel: t('common.delete'),
      isDestructive: true,
      async onConfirm() {
        await deleteResource(`${path}/${id}`);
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
