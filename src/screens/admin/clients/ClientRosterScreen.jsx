import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CLIENT_IMPORT } from '../../../../rules/permissions';
import { rosterViews } from '../../../../rules/schemas/clients';
import { useClientRosterPages } from '../../../api/adminApi';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import SplitView from '../../../components/common/SplitView';
import Stack from '../../../components/common/Stack';
import { toOptions } from '../../../components/fields/options';
import SearchField from '../../../components/fields/SearchField';
import SelectField from '../../../components/fields/SelectField';
import { useSearchText } from '../../../hooks/useSearchText';
import { useSelection } from '../../../hooks/useSelection';
import RosterActions from '../components/RosterActions';
import ClientEditor from './ClientEditor';
import RosterRow from './RosterRow';

const ICON = 'card-account-details-outline';

const ClientRosterScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const selection = useSelection('ClientEditor');
  const search = useSearchText();
  const [view, setView] = useState(route.params?.view ?? 'current');
  const query = useClientRosterPages({ q: search.q, view });

  const header = (
    <Stack gap="sm">
      <SearchField search={search} placeholder={t('admin.clients.search')} />
      <Row wraps isSpread>
        <SelectField
          isChip
          label={t('admin.clients.show')}
          options={toOptions(t, 'admin.clients.views', rosterViews)}
          value={view}
          onChange={setView}
        />
        <RosterActions
          kind="clients"
          importScreen="ImportClients"
          importPermission={CLIENT_IMPORT}
        />
      </Row>
    </Stack>
  );

  return (
    <SplitView selection={selection} DetailComponent={ClientEditor} icon={ICON}>
      <Screen
        title={t('admin.clients.title')}
        scrolls={false}
        footer={
          <Button
            icon="plus"
            label={t('admin.clients.add')}
            onPress={() => navigation.navigate('ClientEditor')}
          />
        }
      >
        <PagedList
          query={query}
          header={header}
          isFiltered={Boolean(search.q) || view !== 'current'}
          empty={
            <EmptyState
              icon={ICON}
              title={t('admin.clients.emptyTitle')}
              message={t('admin.clients.emptyMessage')}
            />
          }
          renderItem={client => (
            <RosterRow
              client={client}
              isSelected={client.id === selection.selectedId}
              onPress={() => selection.select(client.id)}
            />
          )}
        />
      </Screen>
    </SplitView>
  );
};

export default ClientRosterScreen;
