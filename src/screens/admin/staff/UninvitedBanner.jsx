import { useTranslation } from 'react-i18next';
import { useInviteAll } from '../../../api/adminApi';
import { useCounter } from '../../../api/directoryApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useNotifier } from '../../../hooks/useNotifier';

const UninvitedBanner = () => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { notifySuccess } = useNotifier();
  const inviteAll = useInviteAll();
  const count = useCounter('uninvitedStaff');
  if (!count) {
    return null;
  }

  const confirmInvitations = () =>
    askConfirmation({
      title: t('admin.staff.inviteAllTitle', { count }),
      message: t('admin.staff.invitationHint'),
      confirmLabel: t('admin.staff.send'),
      async onConfirm() {
        const { invited } = await inviteAll();
        notifySuccess(t('admin.staff.invitationQueued', { count: invited }));
      },
    });

  return (
    <Banner
      icon="email-outline"
      message={t('admin.staff.uninvitedNotice', { count })}
    >
      <Button label={t('admin.staff.inviteAll')} onPress={confirmInvitations} />
    </Banner>
  );
};

export default UninvitedBanner;
