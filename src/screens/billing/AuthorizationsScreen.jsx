import { useTranslation } from 'react-i18next';
import { authorizationViews } from '../../../rules/schemas/billing';
import { useAuthorizationPages } from '../../api/billingApi';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Tabs from '../../components/common/Tabs';
import { toOptions } from '../../components/fields/options';
import SearchField from '../../components/fields/SearchField';
import { usePermission } from '../../hooks/useProfile';
import { useSearchText } from '../../hooks/useSearchText';
import AuthorizationUsage from './components/AuthorizationUsage';
import { billingIcons } from './icons';

const AuthorizationsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const mayEdit = usePermission('billing-manage');
  const search = useSearchText();
  const view = route.params?.view ?? 'current';

  return (
    <Screen
      title={t('authorizations.title')}
      scrolls={false}
      toolbar={
        <Tabs
          options={toOptions(t, 'authorizations.views', authorizationViews)}
          value={view}
          onChange={value => navigation.setParams({ view: value })}
        />
      }
      footer={
        mayEdit && (
          <Button
            icon="plus"
            label={t('authorizations.add')}
            onPress={() => navigation.navigate('AuthorizationEditor')}
          />
        )
      }
    >
      <PagedList
        query={useAuthorizationPages({ view, q: search.q })}
        isFiltered={Boolean(search.q)}
        header={
          <SearchField
            search={search}
            placeholder={t('records.searchClients')}
          />
        }
        empty={
          <EmptyState
            icon={billingIcons.authorization}
            title={t(`authorizations.empty.${view}`)}
            message={mayEdit && t('authorizations.emptyMessage')}
          />
        }
        renderItem={authorization => (
          <Card>
            <AuthorizationUsage authorization={authorization} showsClient />
          </Card>
        )}
      />
    </Screen>
  );
};

export default AuthorizationsScreen;
