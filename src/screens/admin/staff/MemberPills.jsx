import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';

const appearances = {
  joined: { icon: 'check-circle-outline', tone: 'good' },
  invited: { icon: 'email-fast-outline', tone: 'notice' },
  uninvited: { icon: 'email-off-outline', tone: 'caution' },
  deactivated: { icon: 'account-off-outline', tone: 'neutral' },
};

const MemberPills = ({ member: { role, status } }) => {
  const { t } = useTranslation();
  return (
    <>
      <StatusPill tone="brand" label={t(`terms.roles.${role}`)} />
      <StatusPill
        {...appearances[status]}
        label={t(`admin.staff.statuses.${status}`)}
      />
    </>
  );
};

export default MemberPills;
