import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attendanceQuerySchema } from '../../../../rules/schemas/attendance';
import { addDays } from '../../../../rules/time';
import { validateInput } from '../../../../rules/validation';
import { useAttendanceQuery } from '../../../api/scheduleApi';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Screen from '../../../components/common/Screen';
import Tabs from '../../../components/common/Tabs';
import DateRangeField from '../../../components/fields/DateRangeField';
import { useToday } from '../../../hooks/useNow';
import DownloadButton from '../components/DownloadButton';
import AttendanceRow from './AttendanceRow';

const DEFAULT_PERIOD_DAYS = 30;

const AttendanceScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [by, setBy] = useState('client');
  const [period, setPeriod] = useState({
    from: addDays(today, 1 - DEFAULT_PERIOD_DAYS),
    to: today,
  });
  const params = { by, ...period };
  const { fields: problems } = validateInput(attendanceQuerySchema, params, t);
  const query = useAttendanceQuery(params, { skip: Boolean(problems) });

  const renderRow = totals => (
    <AttendanceRow
      totals={totals}
      onPress={() =>
        navigation.navigate('PersonAttendance', {
          ...params,
          personId: totals.id,
        })
      }
    />
  );
  const empty = (
    <EmptyState
      icon="account-check-outline"
      title={t('attendance.empty')}
      message={t('attendance.emptyHint')}
    >
      <Button
        icon="plus"
        label={t('schedule.planFirst')}
        onPress={() => navigation.navigate('AssignmentEditor')}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('attendance.title')}
      toolbar={
        <Tabs
          options={[
            { value: 'client', label: t('schedule.byClient') },
            { value: 'staff', label: t('attendance.byStaff') },
          ]}
          value={by}
          onChange={setBy}
        />
      }
      footer={
        !problems && (
          <ButtonRow>
            <DownloadButton
              label={t('attendance.exportTotals')}
              url="/attendance.csv"
              params={params}
            />
            <DownloadButton
              label={t('attendance.exportVisits')}
              url="/attendance/visits.csv"
              params={params}
            />
          </ButtonRow>
        )
      }
      scrolls={false}
    >
      <PagedList
        query={problems ? { data: { items: [] }, refetch: noop } : query}
        header={
          <DateRangeField
            value={period}
            error={problems?.from ?? problems?.to}
            onChange={setPeriod}
          />
        }
        renderItem={renderRow}
        empty={problems ? null : empty}
      />
    </Screen>
  );
};

export default AttendanceScreen;
