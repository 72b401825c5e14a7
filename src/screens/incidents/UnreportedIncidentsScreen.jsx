import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import IncidentRow from './components/IncidentRow';
import { useUnreportedIncidents } from './useDeadlines';

const UnreportedIncidentsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { query, items } = useUnreportedIncidents();
  return (
    <Screen title={t('incidents.unreported')} scrolls={false}>
      <PagedList
        query={query}
        items={items}
        empty={
          <EmptyState
            icon="check-all"
            tone="good"
            title={t('incidents.noneUnreported')}
          />
        }
        renderItem={incident => (
          <IncidentRow
            record={incident}
            onPress={() => navigation.navigate('Incident', { id: incident.id })}
          />
        )}
      />
    </Screen>
  );
};

export default UnreportedIncidentsScreen;
