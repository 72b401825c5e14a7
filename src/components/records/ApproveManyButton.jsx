import { useTranslation } from 'react-i18next';
import { limits } from '../../../rules/limits';
import { isOwnRecord } from '../../../rules/recordAccess';
import { getDisplayStatus } from '../../../rules/statusTransitions';
import { useApproveMany } from '../../api/recordsApi';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useNotifier } from '../../hooks/useNotifier';
import { usePermission, useProfile } from '../../hooks/useProfile';
import Button from '../common/Button';

/** Approves those of `records` that are submitted, unflagged and not the user's own. */
const ApproveManyButton = ({
  recordType: { path, reviewPermission },
  records,
}) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const isReviewer = usePermission(reviewPermission);
  const askConfirmation = useConfirmation();
  const { notifySuccess, notifyProblem } = useNotifier();
  const approveMany = useApproveMany();
  const ids = records
    .filter(
      record =>
        getDisplayStatus(record) === 'submitted' &&
        !record.flagged &&
        !isOwnRecord(user, record),
    )
    .map(record => record.id)
    .slice(0, limits.maxPageSize);
  const count = ids.length;

  const confirmApproval = () =>
    askConfirmation({
      title: t('records.approveManyTitle', { count }),
      message: t('records.approveManyMessage'),
      confirmLabel: t('records.approve'),
      async onConfirm() {
        const { approvedIds, skipped } = await approveMany({ path, ids });
        notifySuccess(t('records.approvedMany', { count: approvedIds.length }));
        if (skipped.length > 0) {
          notifyProblem(
            t('records.skipped', {
              count: skipped.length,
              message: skipped[0].message,
            }),
          );
        }
      },
    });

  return (
    isReviewer &&
    count > 0 && (
      <Button
        variant="secondary"
        icon="check-all"
        label={t('records.approveMany', { count })}
        onPress={confirmApproval}
      />
    )
  );
};

export default ApproveManyButton;
