import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Deferred from '../../../components/common/Deferred';
import EmptyState from '../../../components/common/EmptyState';
import TotalCard from '../../../components/common/TotalCard';
import HistoryCard from '../../../components/records/HistoryCard';
import RecordNotice from '../../../components/records/RecordNotice';
import RecordStatusPill from '../../../components/records/RecordStatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { TIMESHEET_ICON } from '../timesheetType';
import AdjustmentsCard from './AdjustmentsCard';
import DayCard from './DayCard';
import HoursGrid from './HoursGrid';
import StaffTimeReviewSheet from './StaffTimeReviewSheet';

/** With `onEntryPress(id)`, manual entries can be opened. */
const SheetContent = ({ sheet, onEntryPress }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const [openStaffTime, setOpenStaffTime] = useState(null);
  const entriesByDate = groupBy(sheet.entries, 'date');
  const totalFields = [
    'regularMinutes',
    'overtimeMinutes',
    ...(sheet.leaveMinutes > 0 ? ['leaveMinutes'] : []),
  ];
  const dayCards = Object.keys(entriesByDate)
    .sort()
    .map(date => (
      <DayCard
        key={date}
        date={date}
        entries={entriesByDate[date]}
        onEntryPress={onEntryPress}
        onStaffTimePress={setOpenStaffTime}
      />
    ));
  const visibleDayCount = useLayout().hasSidebar ? 3 : 1;

  return (
    <>
      <RecordNotice record={sheet} />
      <TotalCard
        label={t('timesheets.totals.totalMinutes')}
        value={format.toDuration(sheet.totalMinutes)}
        pill={<RecordStatusPill record={sheet} />}
        figures={totalFields.map(field => ({
          label: t(`timesheets.totals.${field}`),
          value: format.toDuration(sheet[field]),
        }))}
      />
      <HoursGrid sheet={sheet} />
      {sheet.adjustments.length > 0 && <AdjustmentsCard sheet={sheet} />}
      {sheet.entries.length === 0 && (
        <EmptyState
          icon={TIMESHEET_ICON}
          title={t('timesheets.emptyTitle')}
          message={t('timesheets.emptyMessage')}
        />
      )}
      {dayCards.slice(0, visibleDayCount)}
      {dayCards.length > visibleDayCount && (
        <Deferred>{dayCards.slice(visibleDayCount)}</Deferred>
      )}
      <HistoryCard record={sheet} />
      {openStaffTime && (
        <StaffTimeReviewSheet
          timesheetId={sheet.id}
          staffTime={openStaffTime}
          onClose={() => setOpenStaffTime(null)}
        />
      )}
    </>
  );
};

export default SheetContent;
