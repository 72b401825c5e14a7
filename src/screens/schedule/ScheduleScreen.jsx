import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { addDays, getWeekStart } from '../../../rules/time';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import Tabs from '../../components/common/Tabs';
import { toOptions } from '../../components/fields/options';
import { useAction } from '../../hooks/useAction';
import { useFieldData } from '../../hooks/useFieldData';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { usePreference } from '../../hooks/usePreference';
import { usePermission, useProfile } from '../../hooks/useProfile';
import Agenda from './calendar/Agenda';
import StaffBoard from './calendar/StaffBoard';
import TimeGrid from './calendar/TimeGrid';
import DateBar from './components/DateBar';
import DownloadButton from './components/DownloadButton';
import ScheduleOverview from './components/ScheduleOverview';
import SubjectFilters from './components/SubjectFilters';
import OccurrenceSheetHost from './details/OccurrenceSheetHost';
import { useSchedule } from './useSchedule';

const GRID_MIN_WIDTH = 540;
const views = ['day', 'week'];
const ownSubject = { isOther: false, staff: null, client: null };

const toFilters = ({ isOther, staff, client }) =>
  isOther ? { everyone: true, staffId: staff?.id, clientId: client?.id } : null;

/** A whole agency doesn't fit a time grid, so its week is a row for each person. */
function chooseCalendar({ fitsGrid, isWide, view, subject }) {
  if (!fitsGrid) {
    return Agenda;
  }
  if (subject.isOther && !subject.staff && !subject.client) {
    return isWide && view === 'week' ? StaffBoard : Agenda;
  }
  return TimeGrid;
}

const ScheduleScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const { contentWidth, isWide } = useLayout();
  const fitsGrid = contentWidth >= GRID_MIN_WIDTH;
  const { weekStartDay } = useProfile().organization;
  const mayManage = usePermission('schedule-manage');
  const [date, setDate] = useState(useToday());
  const [view, setView] = usePreference('scheduleView', 'week');
  const [chosenSubject, setSubject] = usePreference('scheduleSubject', null);
  const hasNoOwnPlans = useFieldData().data?.occurrences.length === 0;
  const [selectedId, setSelectedId] = useState(null);

  const subject = mayManage
    ? (chosenSubject ?? { ...ownSubject, isOther: hasNoOwnPlans })
    : ownSubject;
  const isWeek = view === 'week';
  const from = isWeek ? getWeekStart(date, weekStartDay) : date;
  const to = isWeek ? addDays(from, 6) : date;
  const query = useSchedule({ from, to }, toFilters(subject));
  const [refresh, isRefreshing] = useAction(query.refetch);
  const { occurrences, dates } = query.data ?? {};
  const selected = occurrences?.find(({ id }) => id === selectedId);
  const Calendar = chooseCalendar({ fitsGrid, isWide, view, subject });

  const openEditor = () => navigation.navigate('AssignmentEditor', { date });

  const header = (
    <Stack>
      {mayManage && <SubjectFilters subject={subject} onChange={setSubject} />}
      <ScheduleOverview query={query} onPlan={openEditor} />
    </Stack>
  );

  const actions = mayManage && (
    <>
      <IconButton
        icon="account-check-outline"
        label={t('attendance.title')}
        onPress={() => navigation.navigate('Attendance')}
      />
      <IconButton icon="plus" label={t('schedule.new')} onPress={openEditor} />
    </>
  );

  const downloadButton = isWeek && (
    <DownloadButton
      label={t('schedule.downloadPdf')}
      url="/schedule/week.pdf"
      params={{ weekStart: from, ...toFilters(subject) }}
    />
  );

  const toolbar = (
    <>
      <Tabs
        options={toOptions(t, 'schedule.views', views)}
        value={view}
        onChange={setView}
      />
      <DateBar
        date={date}
        stepDays={isWeek ? 7 : 1}
        onChange={setDate}
        action={fitsGrid && downloadButton}
      />
    </>
  );

  return (
    <OccurrenceSheetHost
      occurrence={selected}
      onClose={() => setSelectedId(null)}
    >
      <Screen
        title={t('schedule.title')}
        subtitle={
          isWeek ? format.toDateRange(from, to) : format.toLongDay(date)
        }
        actions={actions}
        toolbar={toolbar}
        footer={!fitsGrid && downloadButton}
        scrolls={false}
      >
        <Calendar
          header={header}
          dates={occurrences?.length > 0 ? dates : []}
          occurrences={occurrences}
          onSelect={setSelectedId}
          refreshControl={
            <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
          }
        />
      </Screen>
    </OccurrenceSheetHost>
  );
};

export default ScheduleScreen;
