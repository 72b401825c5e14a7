import { useTranslation } from 'react-i18next';
import { useAttendanceVisitsQuery } from '../../../api/scheduleApi';
import EmptyState from '../../../components/common/EmptyState';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import Screen from '../../../components/common/Screen';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines, joinText } from '../../../utils/joinText';
import DownloadButton from '../components/DownloadButton';
import OutcomePill from './OutcomePill';

/** Each visit of one client or staff member, the latest first. */
const PersonAttendanceScreen = ({ by, personId, from, to }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const params = { by, from, to, [`${by}Id`]: personId };
  const query = useAttendanceVisitsQuery(params);
  const visits = query.data && [...query.data.items].reverse();

  const describeRange = (label, start, end) =>
    start && `${label}: ${format.toTimeRange(start, end)}`;
  const renderVisit = visit => (
    <ListRow
      title={joinText(format.toDay(visit.date), visit.serviceName)}
      subtitle={joinLines(
        by === 'client' ? visit.staffName : visit.clientName,
        describeRange(t('scheduleTerms.planned'), visit.start, visit.end),
        describeRange(t('scheduleTerms.worked'), visit.arrivedAt, visit.leftAt),
      )}
    >
      <OutcomePill outcome={visit.outcome} />
    </ListRow>
  );

  return (
    <Screen
      title={visits?.[0]?.[`${by}Name`] ?? t('attendance.title')}
      subtitle={format.toDateRange(from, to)}
      footer={
        <DownloadButton
          label={t('common.exportCsv')}
          url="/attendance/visits.csv"
          params={params}
        />
      }
      scrolls={false}
    >
      <PagedList
        query={query}
        items={visits}
        renderItem={renderVisit}
        empty={
          <EmptyState
            icon="account-check-outline"
            title={t('attendance.empty')}
          />
        }
      />
    </Screen>
  );
};

export default PersonAttendanceScreen;
