import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useConfirmation } from '../../../hooks/useConfirmation';

/** The footer of a form for a new record. Going back keeps the input instead. */
const NewRecordBar = ({ form, saveLabel, onSave }) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();

  const confirmDiscard = async () => {
    const isConfirmed = await askConfirmation({
      title: t('admin.discardTitle'),
      confirmLabel: t('admin.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.discardDraft();
      closeScreen();
    }
  };

  return (
    <ButtonRow>
      <Button
        variant="text"
        label={t('admin.discard')}
        onPress={confirmDiscard}
      />
      <Button label={saveLabel} onPress={onSave} />
    </ButtonRow>
  );
};

export default NewRecordBar;
