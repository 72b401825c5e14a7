import { useTranslation } from 'react-i18next';
import { useMemberQuery } from '../../../api/adminApi';
import QueryScreen from '../../../components/common/QueryScreen';
import MemberForm from './MemberForm';

/** Edits the staff member `id`, or invites a new one. */
const StaffMember = ({ id }) => {
  const { t } = useTranslation();
  const query = useMemberQuery(id, { skip: !id });
  return id ? (
    <QueryScreen title={t('admin.staff.title')} query={query}>
      {member => <MemberForm key={member.id} member={member} />}
    </QueryScreen>
  ) : (
    <MemberForm />
  );
};

export default StaffMember;
