import { useTranslation } from 'react-i18next';
import { useRecordAction } from '../../api/recordsApi';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useNotifier } from '../../hooks/useNotifier';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

/** A reviewer's "Return" and "Approve". `children` replace the second button. */
const ReviewBar = ({ recordType: { path }, record: { id }, children }) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { notifySuccess } = useNotifier();
  const sendAction = useRecordAction();

  const returnRecord = () =>
    askConfirmation({
      title: t('records.returnTitle'),
      reasonLabel: t('records.returnReason'),
      confirmLabel: t('records.return'),
      async onConfirm({ reason }) {
        await sendAction({ path, id, action: 'reject', reason });
        notifySuccess(t('records.returned'));
      },
    });

  const approveRecord = async () => {
    await sendAction({ path, id, action: 'approve' });
    notifySuccess(t('records.approved'));
  };

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="undo-variant"
        label={t('records.return')}
        onPress={returnRecord}
      />
      {children ?? (
        <Button
          icon="check"
          label={t('records.approve')}
          onPress={approveRecord}
        />
      )}
    </ButtonRow>
  );
};

export default ReviewBar;
