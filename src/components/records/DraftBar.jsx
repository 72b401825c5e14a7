import { useTranslation } from 'react-i18next';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useNotifier } from '../../hooks/useNotifier';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

/** An author's "Save draft" and, with `onSubmit`, "Submit". Both then close the screen. */
const DraftBar = ({ onSave, onSubmit, submitLabel, submittedMessage }) => {
  const { t } = useTranslation();
  const { notifyQueued } = useNotifier();
  const closeScreen = useCloseScreen();

  const createHandler = (action, message) => async () => {
    await action();
    notifyQueued(message);
    closeScreen();
  };

  return (
    <ButtonRow>
      <Button
        variant={onSubmit ? 'secondary' : 'primary'}
        label={t('records.saveDraft')}
        onPress={createHandler(onSave, t('records.draftSaved'))}
      />
      {onSubmit && (
        <Button
          label={submitLabel ?? t('records.submit')}
          onPress={createHandler(
            onSubmit,
            submittedMessage ?? t('records.submitted'),
          )}
        />
      )}
    </ButtonRow>
  );
};

export default DraftBar;
