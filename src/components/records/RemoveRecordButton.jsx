import { useTranslation } from 'react-i18next';
import { canVoid } from '../../../rules/recordAccess';
import { useRecordAction } from '../../api/recordsApi';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useNotifier } from '../../hooks/useNotifier';
import { useProfile } from '../../hooks/useProfile';
import Button from '../common/Button';

/** "Delete draft" until the record is first submitted, and "Void" from then on. */
const RemoveRecordButton = ({ recordType, record, voidMessage, onDeleted }) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const askConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const { notifySuccess } = useNotifier();
  const { deleteDraft } = useDraftActions(recordType);
  const sendAction = useRecordAction();

  const confirmDelete = () =>
    askConfirmation({
      title: t('records.deleteTitle'),
      message: t('records.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      async onConfirm() {
        await deleteDraft(record);
        onDeleted?.();
        notifySuccess(t('records.deleted'));
        closeScreen();
      },
    });

  const confirmVoid = () =>
    askConfirmation({
      title: t('records.voidTitle'),
      message: voidMessage ?? t('records.voidMessage'),
      reasonLabel: t('terms.labels.reason'),
      confirmLabel: t('records.void'),
      isDestructive: true,
      onConfirm: ({ reason }) =>
        sendAction({
          path: recordType.path,
          id: record.id,
          action: 'void',
          reason,
        }),
    });

  if (!record.submittedAt) {
    return (
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('records.deleteDraft')}
        onPress={confirmDelete}
      />
    );
  }
  return (
    !record.voidedAt &&
    canVoid(user, record, recordType.reviewPermission) && (
      <Button
        variant="danger"
        icon="cancel"
        label={t('records.void')}
        onPress={confirmVoid}
      />
    )
  );
};

export default RemoveRecordButton;
