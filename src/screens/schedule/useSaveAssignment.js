import { useTranslation } from 'react-i18next';
import { useCheckAssignment, useWriteAssignment } from '../../api/scheduleApi';
import { useConfirmation } from '../../hooks/useConfirmation';

/**
 * Returns `saveAssignment(request)`, which shows the server's warnings and asks
 * before saving. Declining rejects with the code `cancelled`, which shows no toast.
 */
export function useSaveAssignment() {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const checkAssignment = useCheckAssignment();
  const writeAssignment = useWriteAssignment();

  const askToSave = notices =>
    askConfirmation({
      title: t('schedule.warningsTitle'),
      message: notices.map(notice => `• ${notice.message}`).join('\n\n'),
      confirmLabel: t('schedule.saveAnyway'),
    });

  return async function saveAssignment(request) {
    const { warnings, caseloadGaps } = await checkAssignment(request);
    const notices = [...warnings, ...caseloadGaps];
    if (notices.length > 0 && !(await askToSave(notices))) {
      throw Object.assign(new Error('Saving was declined'), {
        code: 'cancelled',
      });
    }
    return writeAssignment({
      ...request,
      addSupportCaseload: caseloadGaps.length > 0,
    });
  };
}
