import { useTranslation } from 'react-i18next';
import { useRecordAction } from '../../../api/recordsApi';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useNotifier } from '../../../hooks/useNotifier';
import { usePermission } from '../../../hooks/useProfile';
import { formType } from '../recordTypes';
import ChooseSignersButton from './ChooseSignersButton';

const FormEditorBar = ({ record, saveDraft, saveComplete }) => {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const askConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const sendAction = useRecordAction();
  const maySend = usePermission('form-manage');

  async function saveAndClose() {
    await saveDraft();
    notifySuccess(t('records.draftSaved'));
    closeScreen();
  }

  async function confirmCompletion() {
    await saveComplete();
    await askConfirmation({
      title: t('forms.completeTitle'),
      message: t('forms.completeMessage'),
      confirmLabel: t('forms.complete'),
      onConfirm: () =>
        sendAction({ path: formType.path, id: record.id, action: 'complete' }),
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('records.saveDraft')}
        onPress={saveAndClose}
      />
      <Button
        variant={maySend ? 'secondary' : 'primary'}
        label={t('forms.complete')}
        onPress={confirmCompletion}
      />
      {maySend && (
        <ChooseSignersButton formId={record.id} onBeforeOpen={saveComplete} />
      )}
    </ButtonRow>
  );
};

export default FormEditorBar;
