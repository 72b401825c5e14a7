import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../../../rules/searchText';
import EmptyState from '../../../components/common/EmptyState';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import PagedList from '../../../components/common/PagedList';
import SearchField from '../../../components/fields/SearchField';
import { useSearchText } from '../../../hooks/useSearchText';
import { billingIcons } from '../icons';
import Amount from './Amount';

const ClientTotalList = ({ cycle, onRefresh }) => {
  const { t } = useTranslation();
  const search = useSearchText();
  const items = cycle.byClient.filter(row => matchesSearch(row.name, search.q));
  return (
    <PagedList
      query={{ data: { items }, refetch: onRefresh }}
      isFiltered={Boolean(search.q)}
      header={
        <SearchField search={search} placeholder={t('records.searchClients')} />
      }
      empty={
        <EmptyState icon={billingIcons.cycle} title={t('billing.noVisits')} />
      }
      renderItem={row => (
        <ListRow
          leading={<Monogram name={row.name} />}
          title={row.name}
          trailing={<Amount units={row.units} cents={row.amountCents} />}
        />
      )}
    />
  );
};

export default ClientTotalList;
