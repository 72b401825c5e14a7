import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import PagedList from '../../components/common/PagedList';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import SplitView from '../../components/common/SplitView';
import Stack from '../../components/common/Stack';
import SearchField from '../../components/fields/SearchField';
import SelectField from '../../components/fields/SelectField';
import { useClientSearch } from '../../hooks/useOfflineSearch';
import { usePermission } from '../../hooks/useProfile';
import { useSearchText } from '../../hooks/useSearchText';
import { useSelection } from '../../hooks/useSelection';
import ClientProfile from './ClientProfile';
import ClientRow from './components/ClientRow';

const ICON = 'account-heart-outline';
const ROW_HEIGHT = 76;

const ClientsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const canManage = usePermission('client-manage');
  const selection = useSelection('Client');
  const search = useSearchText();
  const [discharged, setDischarged] = useState(false);
  const query = useClientSearch({
    q: search.q,
    ...(discharged && { discharged }),
  });

  const addButton = (
    <Button
      icon="plus"
      label={t('clients.add')}
      onPress={() => navigation.navigate('ClientEditor')}
    />
  );
  const header = (
    <Stack gap="sm">
      <SearchField search={search} placeholder={t('clients.search')} />
      {canManage && (
        <Row isSpread wraps>
          <SelectField
            isChip
            label={t('terms.labels.status')}
            options={[
              { value: false, label: t('clients.current') },
              { value: true, label: t('clients.discharged') },
            ]}
            value={discharged}
            onChange={setDischarged}
          />
          {addButton}
        </Row>
      )}
    </Stack>
  );

  const { selectedId, select } = selection;
  const renderRow = useCallback(
    client => (
      <ClientRow
        client={client}
        isSelected={client.id === selectedId}
        onPress={() => select(client.id)}
      />
    ),
    [selectedId, select],
  );

  return (
    <SplitView
      selection={selection}
      DetailComponent={ClientProfile}
      icon={ICON}
    >
      <Screen title={t('clients.title')} scrolls={false}>
        <PagedList
          query={query}
          isFiltered={Boolean(search.q) || discharged}
          header={header}
          empty={
            <EmptyState
              icon={ICON}
              title={t('clients.emptyTitle')}
              message={t(
                canManage ? 'clients.emptyMessage' : 'clients.emptyCaseload',
              )}
            />
          }
          renderItem={renderRow}
          rowHeight={ROW_HEIGHT}
        />
      </Screen>
    </SplitView>
  );
};

export default ClientsScreen;
