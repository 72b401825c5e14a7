import { useTranslation } from 'react-i18next';
import { useRecordAction } from '../../../api/recordsApi';
import Button from '../../../components/common/Button';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotifier } from '../../../hooks/useNotifier';
import { timesheetType } from '../timesheetType';

const SubmitSheetButton = ({ sheet }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const askConfirmation = useConfirmation();
  const { notifySuccess } = useNotifier();
  const sendAction = useRecordAction();

  const confirmSubmit = () =>
    askConfirmation({
      title: t('timesheets.submitTitle', {
        duration: format.toDuration(sheet.totalMinutes),
      }),
      message: t('timesheets.submitMessage', {
        name: sheet.reviewerName ?? t('timesheets.administrators'),
      }),
      confirmLabel: t('records.submit'),
      async onConfirm() {
        const { path } = timesheetType;
        await sendAction({ path, id: sheet.id, action: 'submit' });
        notifySuccess(t('records.submitted'));
      },
    });

  return <Button label={t('timesheets.submit')} onPress={confirmSubmit} />;
};

export default SubmitSheetButton;
