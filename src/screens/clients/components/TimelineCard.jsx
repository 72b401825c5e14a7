import { useTranslation } from 'react-i18next';
import { useTimelinePages } from '../../../api/clientRecordApi';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import TimelineRow from './TimelineRow';

const TimelineCard = ({ clientId }) => {
  const { t } = useTranslation();
  const query = useTimelinePages(clientId);
  return (
    <Card
      title={t('clients.timeline')}
      icon="timeline-text-outline"
      tone="neutral"
    >
      <CardList
        query={query}
        items={query.data?.items}
        emptyText={t('clients.noTimeline')}
        renderItem={record => <TimelineRow key={record.id} record={record} />}
      />
      {query.hasMore && (
        <Button
          variant="text"
          label={t('clients.showEarlier')}
          onPress={query.loadMore}
        />
      )}
    </Card>
  );
};

export default TimelineCard;
