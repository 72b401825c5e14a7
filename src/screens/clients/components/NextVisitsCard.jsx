import { useTranslation } from 'react-i18next';
import { addDays } from '../../../../rules/time';
import { useScheduleQuery } from '../../../api/scheduleApi';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow, useToday } from '../../../hooks/useNow';
import { usePermission } from '../../../hooks/useProfile';
import { joinText } from '../../../utils/joinText';
import { useOwnOccurrences } from '../../schedule/useOwnOccurrences';
import { useClientFieldData } from '../useClientFieldData';

const DAYS_AHEAD = 14;
const MAX_VISIT_COUNT = 3;

const NextVisitsCard = ({ clientId }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const seesAllStaff = usePermission('schedule-manage');
  const now = useNow();
  const today = useToday();
  const query = useScheduleQuery({
    clientId,
    from: today,
    to: addDays(today, DAYS_AHEAD),
  });
  const fieldData = useClientFieldData(clientId);
  const ownOccurrences = useOwnOccurrences().data?.occurrences;
  const deviceOccurrences = fieldData && ownOccurrences;
  const isOnline = useIsOnline();
  const occurrences = isOnline
    ? (query.data?.items ?? deviceOccurrences)
    : (deviceOccurrences ?? query.data?.items);
  const visits = occurrences
    ?.filter(visit => visit.clientIds.includes(clientId) && visit.end > now)
    .filter(visit => !visit.cancelled && visit.status !== 'done')
    .slice(0, MAX_VISIT_COUNT);

  return (
    <Card
      title={t(seesAllStaff ? 'clients.nextVisits' : 'clients.ownNextVisits')}
      icon="calendar-clock-outline"
      tone="notice"
    >
      <CardList
        query={query}
        items={visits}
        emptyText={t('clients.noVisits')}
        renderItem={visit => (
          <ListRow
            key={visit.id}
            isPlain
            title={joinText(
              format.toDay(visit.start),
              format.toTimeRange(visit.start, visit.end),
            )}
            subtitle={joinText(
              visit.title ?? visit.serviceName,
              visit.staffName,
            )}
          />
        )}
      />
    </Card>
  );
};

export default NextVisitsCard;
