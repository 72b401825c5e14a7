import { lazy } from 'react';
import { withRouteParams } from '../../navigation/withRouteParams';
import PendingTimesheetsRow from './components/PendingTimesheetsRow';
import en from './locales/en.json';
import es from './locales/es.json';
import { TIMESHEET_ICON } from './timesheetType';

const approvalQueue = {
  screen: 'Timesheets',
  params: { tab: 'approvals' },
  permission: 'timesheet-approve',
  icon: TIMESHEET_ICON,
};

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'Timesheets',
        path: 'timesheets',
        component: lazy(() => import('./TimesheetsScreen')),
      },
      {
        name: 'Timesheet',
        path: 'timesheets/:id',
        parent: 'Timesheets',
        component: withRouteParams(lazy(() => import('./TimesheetDetail'))),
      },
      {
        name: 'TimesheetEntry',
        path: 'timesheet-entry/:id?',
        parent: 'Timesheets',
        permission: 'timesheet-create',
        component: lazy(() => import('./EntryEditor')),
      },
    ],
    links: [
      {
        screen: 'Timesheets',
        labelKey: 'timesheets.title',
        icon: TIMESHEET_ICON,
        order: 90,
        counter: 'timesheetsToApprove',
      },
    ],
    'admin.quickActions': [
      { ...approvalQueue, labelKey: 'timesheets.quickAction', order: 70 },
    ],
    'admin.attention': [
      {
        ...approvalQueue,
        counter: 'timesheetsToApprove',
        labelKey: 'timesheets.toApprove',
        tone: 'notice',
        order: 70,
      },
      {
        ...approvalQueue,
        params: { tab: 'approvals', status: 'missed_payroll' },
        counter: 'missedPayrollWeeks',
        labelKey: 'timesheets.missedPayroll',
        icon: 'cash-clock',
        tone: 'caution',
        order: 70,
      },
    ],
    'home.approvals': [
      {
        order: 70,
        permission: 'timesheet-approve',
        component: PendingTimesheetsRow,
      },
    ],
  },
};
