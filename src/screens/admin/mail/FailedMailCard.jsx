import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCancelMail, useRetryMail } from '../../../api/adminApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotifier } from '../../../hooks/useNotifier';
import { joinLines } from '../../../utils/joinText';

const FailedMailCard = ({ mail }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const askConfirmation = useConfirmation();
  const { notifySuccess } = useNotifier();
  const retryMail = useRetryMail();
  const cancelMail = useCancelMail();
  const { id, template } = mail;

  const sendAgain = async () => {
    await retryMail({ id });
    notifySuccess(t('admin.mail.retrying'));
  };
  const confirmCancellation = () =>
    askConfirmation({
      title: t('admin.mail.cancelTitle'),
      confirmLabel: t('admin.mail.cancel'),
      isDestructive: true,
      onConfirm: () => cancelMail({ id }),
    });
  const openMember = () =>
    navigation.navigate('StaffMember', { id: mail.data.staffId });

  return (
    <Card>
      <ListRow
        isPlain
        leading={<IconTile icon="email-alert-outline" tone="bad" />}
        title={mail.recipient}
        subtitle={joinLines(
          t([`admin.mail.templates.${template}`, 'admin.mail.templates.other']),
          t('admin.mail.attempts', {
            count: mail.attemptCount,
            time: format.toDateTime(mail.lastAttemptAt),
          }),
        )}
        onPress={template === 'invitation' ? openMember : undefined}
      />
      <AppText variant="caption" tone="bad" selectable>
        {mail.lastError}
      </AppText>
      <ButtonRow>
        <Button
          variant="text"
          label={t('admin.mail.cancel')}
          onPress={confirmCancellation}
        />
        <Button
          variant="secondary"
          icon="refresh"
          label={t('admin.mail.retry')}
          onPress={sendAgain}
        />
      </ButtonRow>
    </Card>
  );
};

export default FailedMailCard;
