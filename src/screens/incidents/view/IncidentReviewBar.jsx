import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ReviewBar from '../../../components/records/ReviewBar';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useNotifier } from '../../../hooks/useNotifier';
import { useSendAction } from '../../../hooks/useSendAction';
import { incidentType } from '../incidentType';
import { useDeadlineCalculator } from '../useDeadlines';

const IncidentReviewBar = ({ incident }) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { notifySuccess } = useNotifier();
  const sendAction = useSendAction(incidentType, incident.id);
  const isUnreported = useDeadlineCalculator()(incident).length > 0;

  const markReviewed = async () => {
    await sendAction('review');
    notifySuccess(t('incidents.reviewed'));
  };
  const confirmClose = () =>
    askConfirmation({
      title: t('incidents.closeTitle'),
      message: t(
        isUnreported ? 'incidents.closeUnreported' : 'incidents.closeMessage',
      ),
      reasonLabel: t('incidents.outcome'),
      confirmLabel: t('incidents.close'),
      isDestructive: isUnreported,
      async onConfirm({ reason }) {
        await sendAction('close', { reason });
        notifySuccess(t('incidents.closed'));
      },
    });

  return incident.status === 'submitted' ? (
    <ReviewBar recordType={incidentType} record={incident}>
      <Button
        icon="eye-check-outline"
        label={t('incidents.markReviewed')}
        onPress={markReviewed}
      />
    </ReviewBar>
  ) : (
    <Button
      icon="lock-check-outline"
      label={t('incidents.close')}
      onPress={confirmClose}
    />
  );
};

export default IncidentReviewBar;
