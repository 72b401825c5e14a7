import { useTranslation } from 'react-i18next';
import { useCareTeamQuery } from '../../../api/clientRecordApi';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import StatusPill from '../../../components/common/StatusPill';
import { useClientItems } from '../useClientItems';

const CareTeamCard = ({ clientId }) => {
  const { t } = useTranslation();
  const query = useCareTeamQuery(clientId);
  const links = useClientItems(query, { clientId, listName: 'careTeams' });
  return (
    <Card title={t('clients.careTeam')} icon="account-group-outline">
      <CardList
        query={query}
        items={links}
        emptyText={t('clients.noCareTeam')}
        renderItem={({ id, role, staffName, staffRole }) => (
          <ListRow
            key={id}
            isPlain
            leading={<Monogram name={staffName} size={36} />}
            title={staffName}
            subtitle={t(`terms.roles.${staffRole}`)}
            trailing={
              role === 'primary' && (
                <StatusPill
                  icon="star-outline"
                  tone="brand"
                  label={t('clients.primary')}
                />
              )
            }
          />
        )}
      />
    </Card>
  );
};

export default CareTeamCard;
