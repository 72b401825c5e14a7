import { useTranslation } from 'react-i18next';
import { useResendInvitation } from '../../../api/adminApi';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotifier } from '../../../hooks/useNotifier';
import MemberPills from './MemberPills';

const MemberSummaryCard = ({ member, canInvite }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { notifySuccess } = useNotifier();
  const resendInvitation = useResendInvitation();
  const isInvited = member.status === 'invited';

  const sendInvitation = async () => {
    await resendInvitation({ id: member.id });
    notifySuccess(t('admin.staff.invitationQueued', { count: 1 }));
  };

  return (
    <Card>
      <ListRow
        isPlain
        leading={<Monogram name={member.displayName} size={52} />}
        title={member.email}
        subtitle={
          isInvited &&
          t('admin.staff.invitedOn', {
            date: format.toDateTime(member.invitedAt),
          })
        }
      >
        <MemberPills member={member} />
      </ListRow>
      {canInvite && member.active && !member.hasJoined && (
        <Button
          variant="secondary"
          icon="email-fast-outline"
          label={
            isInvited
              ? t('admin.staff.resendInvitation')
              : t('admin.staff.sendInvitation')
          }
          onPress={sendInvitation}
        />
      )}
    </Card>
  );
};

export default MemberSummaryCard;
