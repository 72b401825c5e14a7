import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addDays, getWeekStart } from '../../../../rules/time';
import { isEditableSheet } from '../../../../rules/timesheets';
import { useOwnWeekQuery } from '../../../api/timesheetsApi';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import QueryState from '../../../components/common/QueryState';
import Screen from '../../../components/common/Screen';
import { useToday } from '../../../hooks/useNow';
import { usePermission, useProfile } from '../../../hooks/useProfile';
import SheetContent from './SheetContent';
import SubmitSheetButton from './SubmitSheetButton';
import WeekNotices from './WeekNotices';
import WeekSwitcher from './WeekSwitcher';

/** The user's own timesheet for the week of `date`, by default today's. */
const OwnWeek = ({ toolbar, date, onDateChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { organization } = useProfile();
  const mayCreateEntries = usePermission('timesheet-create');
  const query = useOwnWeekQuery(date);
  const sheet = query.data;

  const weekStart = getWeekStart(date ?? today, organization.weekStartDay);
  const week = sheet ?? { weekStart, weekEnd: addDays(weekStart, 6) };
  const isCurrent = week.weekStart <= today && today <= week.weekEnd;
  const isEditable = Boolean(sheet) && isEditableSheet(sheet);
  const acceptsEntries = isEditable && mayCreateEntries;
  const isSubmittable = isEditable && week.weekStart <= today;
  const openEntry = params => navigation.navigate('TimesheetEntry', params);

  const footer = (acceptsEntries || isSubmittable) && (
    <ButtonRow>
      {acceptsEntries && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('timesheets.newEntry')}
          onPress={() =>
            openEntry({ date: isCurrent ? today : week.weekStart })
          }
        />
      )}
      {isSubmittable && <SubmitSheetButton sheet={sheet} />}
    </ButtonRow>
  );

  return (
    <Screen
      title={t('timesheets.title')}
      toolbar={toolbar}
      footer={footer}
      onRefresh={query.refetch}
    >
      <WeekSwitcher
        week={week}
        isCurrent={isCurrent}
        onDateChange={onDateChange}
      />
      <QueryState query={query}>
        {() => (
          <>
            <WeekNotices sheet={sheet} onDateChange={onDateChange} />
            <SheetContent
              sheet={sheet}
              onEntryPress={acceptsEntries && (id => openEntry({ id }))}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default OwnWeek;
