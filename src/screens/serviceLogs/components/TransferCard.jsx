import { useTranslation } from 'react-i18next';
import { useRecordAction } from '../../../api/recordsApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePermission } from '../../../hooks/useProfile';
import { serviceLogType } from '../serviceLogType';

const TransferCard = ({ log }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const isReviewer = usePermission(serviceLogType.reviewPermission);
  const sendAction = useRecordAction();
  const createHandler = action => () =>
    sendAction({ path: serviceLogType.path, id: log.id, action });

  return (
    <Card title={t('transfer.title')} icon="bank-transfer-out" tone="notice">
      <AppText>
        {t(
          log.evvNotice
            ? `transfer.notices.${log.evvNotice}`
            : `transfer.statuses.${log.evvStatus}`,
        )}
      </AppText>
      {log.evvAttempts.map(({ at, result, message }, index) => (
        <ListRow
          key={index}
          isPlain
          leading={
            result === 'accepted' ? (
              <IconTile icon="check" tone="good" size={34} />
            ) : (
              <IconTile icon="close" tone="bad" size={34} />
            )
          }
          title={t(`transfer.attempts.${result}`, { number: index + 1 })}
          subtitle={`${format.toDateTime(at)}\n${message}`}
        />
      ))}
      {log.evvStatus === 'rejected' && !log.voidedAt && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('transfer.correct')}
            onPress={createHandler('reopen')}
          />
          {isReviewer && (
            <Button
              variant="secondary"
              label={t('transfer.resend')}
              onPress={createHandler('resend')}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
};

export default TransferCard;
