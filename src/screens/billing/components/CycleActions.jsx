import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCycleAction } from '../../../api/billingApi';
import { useDeleteResource } from '../../../api/resourceApi';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useNotifier } from '../../../hooks/useNotifier';
import { useToday } from '../../../hooks/useNow';
import { joinLines } from '../../../utils/joinText';

/** What can be done to an open or a locked cycle. Each action asks first. */
const CycleActions = ({ cycle, onStatusChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const askConfirmation = useConfirmation();
  const { notifySuccess } = useNotifier();
  const sendAction = useCycleAction();
  const deleteResource = useDeleteResource();
  const unpricedUnits = cycle.byPayer.find(row => row.id === null)?.units;

  const confirmAction = (action, question) =>
    askConfirmation({
      ...question,
      title: t(`billing.${action}.title`),
      confirmLabel: t(`billing.${action}.label`),
      async onConfirm({ reason }) {
        await sendAction({ id: cycle.id, action, reason });
        notifySuccess(t(`billing.${action}.done`));
        onStatusChange();
      },
    });

  const confirmLock = () =>
    confirmAction('lock', {
      message: joinLines(
        t('billing.lock.ready', { count: cycle.visitCount }),
        cycle.heldCount > 0 &&
          t('billing.lock.held', { count: cycle.heldCount }),
        unpricedUnits > 0 &&
          t('billing.lock.noPayer', { count: unpricedUnits }),
        t('billing.lock.entries'),
        cycle.periodEnd >= today && t('billing.lock.early'),
      ),
    });

  const confirmUnlock = () =>
    confirmAction('unlock', {
      message: t('billing.unlock.message'),
      reasonLabel: t('terms.labels.reason'),
    });

  const confirmExport = () =>
    confirmAction('export', {
      message: joinLines(
        t('billing.export.message'),
        cycle.periodEnd >= today && t('billing.export.early'),
      ),
    });

  const confirmDelete = () =>
    askConfirmation({
      title: t('billing.deleteTitle'),
      message: t('billing.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      async onConfirm() {
        await deleteResource(`/billing-cycles/${cycle.id}`);
        navigation.goBack();
      },
    });

  return cycle.status === 'open' ? (
    <ButtonRow>
      <Button
        variant="text"
        label={t('common.delete')}
        onPress={confirmDelete}
      />
      <Button
        icon="lock-outline"
        label={t('billing.lock.label')}
        onPress={confirmLock}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('billing.unlock.label')}
        onPress={confirmUnlock}
      />
      <Button
        icon="export-variant"
        label={t('billing.export.label')}
        disabled={cycle.adjustmentCount > 0}
        onPress={confirmExport}
      />
    </ButtonRow>
  );
};

export default CycleActions;
