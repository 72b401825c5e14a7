import { useTranslation } from 'react-i18next';
import { useRolesQuery } from '../../../api/adminApi';
import QueryScreen from '../../../components/common/QueryScreen';
import RolesForm from './RolesForm';

const RolesScreen = () => {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('admin.roles.title')} query={useRolesQuery()}>
      {({ items }) => <RolesForm savedRoles={items} />}
    </QueryScreen>
  );
};

export default RolesScreen;
