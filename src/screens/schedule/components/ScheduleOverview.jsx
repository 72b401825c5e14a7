import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import QueryState from '../../../components/common/QueryState';
import { usePermission } from '../../../hooks/useProfile';
import SummaryPanel from './SummaryPanel';

/** What stands above the calendar: its summary, or why it is empty. */
const ScheduleOverview = ({ query, onPlan }) => {
  const { t } = useTranslation();
  const mayManage = usePermission('schedule-manage');

  const renderOverview = ({ occurrences, isPartial }) => (
    <>
      {isPartial && (
        <Banner
          icon="cloud-off-outline"
          message={t('schedule.savedDaysOnly')}
        />
      )}
      {occurrences.length > 0 ? (
        <SummaryPanel occurrences={occurrences} />
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('scheduleTerms.nothingPlanned')}
          message={t(
            mayManage ? 'schedule.emptyForManager' : 'schedule.emptyForStaff',
          )}
        >
          {mayManage && (
            <Button
              icon="plus"
              label={t('schedule.planFirst')}
              onPress={onPlan}
            />
          )}
        </EmptyState>
      )}
    </>
  );

  return <QueryState query={query}>{renderOverview}</QueryState>;
};

export default ScheduleOverview;
