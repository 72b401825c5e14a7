import { useTranslation } from 'react-i18next';
import { useRecordAction } from '../../../api/recordsApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import { usePermission, useProfile } from '../../../hooks/useProfile';
import { serviceLogType } from '../serviceLogType';
import TransferAttempt from './TransferAttempt';

function getSummaryKey({ evvNotice, evvStatus, voidedAt }) {
  if (evvNotice) {
    return `transfer.notices.${evvNotice}`;
  }
  return `transfer.${voidedAt ? 'voidStatuses' : 'statuses'}.${evvStatus}`;
}

const TransferCard = ({ log }) => {
  const { t } = useTranslation();
  const { organization } = useProfile();
  const isReviewer = usePermission(serviceLogType.reviewPermission);
  const sendAction = useRecordAction();
  const createHandler = action => () =>
    sendAction({ path: serviceLogType.path, id: log.id, action });
  const isRejected = log.evvStatus === 'rejected';
  const isNoLongerExempt =
    ['evv_disabled', 'service_exempt'].includes(log.evvNotice) &&
    organization.evvEnabled &&
    log.evvRequired;

  return (
    <Card title={t('transfer.title')} icon="bank-transfer-out" tone="notice">
      <AppText>{t(getSummaryKey(log))}</AppText>
      {log.evvAttempts.map((attempt, index) => (
        <TransferAttempt key={index} attempt={attempt} number={index + 1} />
      ))}
      {(isRejected || isNoLongerExempt) && (
        <ButtonRow>
          {isRejected && !log.voidedAt && (
            <Button
              variant="secondary"
              label={t('transfer.correct')}
              onPress={createHandler('reopen')}
            />
          )}
          {isReviewer && (
            <Button
              variant="secondary"
              label={t(isRejected ? 'transfer.resend' : 'transfer.sendNow')}
              onPress={createHandler('resend')}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
};

export default TransferCard;
