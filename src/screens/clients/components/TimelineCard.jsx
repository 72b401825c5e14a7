import { useTranslation } from 'react-i18next';
import { useTimelinePages } from '../../../api/clientRecordApi';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import LoadMoreButton from '../../../components/common/LoadMoreButton';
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
      <LoadMoreButton query={query} label={t('clients.showEarlier')} />
    </Card>
  );
};

export default TimelineCard;
