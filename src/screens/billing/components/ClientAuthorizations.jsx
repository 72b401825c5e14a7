import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAuthorizationPages } from '../../../api/billingApi';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import QueryState from '../../../components/common/QueryState';
import { usePermission } from '../../../hooks/useProfile';
import { billingIcons } from '../icons';
import AuthorizationUsage from './AuthorizationUsage';

const ClientAuthorizations = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayEdit = usePermission('billing-manage');
  const query = useAuthorizationPages({ clientId: client.id, view: 'current' });

  const addButton = mayEdit && (
    <IconButton
      icon="plus"
      label={t('authorizations.add')}
      onPress={() =>
        navigation.navigate('AuthorizationEditor', { clientId: client.id })
      }
    />
  );

  const renderAuthorizations = ({ items }) =>
    items.length === 0 ? (
      <AppText tone="neutral">{t('authorizations.empty.current')}</AppText>
    ) : (
      items.map(item => (
        <AuthorizationUsage key={item.id} authorization={item} />
      ))
    );

  return (
    <Card
      title={t('authorizations.title')}
      icon={billingIcons.authorization}
      action={addButton}
    >
      <QueryState query={query}>{renderAuthorizations}</QueryState>
    </Card>
  );
};

export default ClientAuthorizations;
