import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Sheet from '../common/Sheet';
import { useAction } from '../../hooks/useAction';

/**
 * Edits one item of a list with `form`. So that typed text isn't lost, closing it
 * saves any changes, and only "Cancel" drops them.
 */
const ItemSheet = ({ title, form, onSave, onRemove, onCancel, children }) => {
  const { t } = useTranslation();
  const [save] = useAction(form.createSubmitHandler(onSave));
  const footer = (
    <ButtonRow>
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      {onRemove && (
        <Button
          variant="danger"
          label={t('common.remove')}
          onPress={onRemove}
        />
      )}
      <Button label={t('common.done')} onPress={save} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={form.formState.isDirty ? save : onCancel}
    >
      {children}
    </Sheet>
  );
};

export default ItemSheet;
