import { lazy } from 'react';
import enTerms from '../../../rules/locales/en/scheduleTerms.json';
import esTerms from '../../../rules/locales/es/scheduleTerms.json';
import { lazyWithPreload } from '../../navigation/preloadedComponents';
import { withRouteParams } from '../../navigation/withRouteParams';
import LateVisitsSection from './attendance/LateVisitsSection';
import en from './locales/en.json';
import es from './locales/es.json';

const PictureScheduleLink = lazyWithPreload(
  () => import('./pictures/PictureScheduleLink'),
);
const PictureScheduleScreen = lazyWithPreload(
  () => import('./pictures/PictureScheduleScreen'),
);
const RosterScreen = lazyWithPreload(() => import('./roster/RosterScreen'));
const ScheduleScreen = lazyWithPreload(() => import('./ScheduleScreen'));

const permission = 'schedule-manage';

export default {
  messages: {
    en: { ...en, scheduleTerms: enTerms },
    es: { ...es, scheduleTerms: esTerms },
  },
  slots: {
    screens: [
      { name: 'Schedule', path: 'schedule', component: ScheduleScreen },
      {
        name: 'Roster',
        path: 'schedule/roster',
        parent: 'Home',
        permission: 'work-record',
        component: withRouteParams(RosterScreen),
      },
      {
        name: 'PictureSchedule',
        path: 'schedule/pictures/:clientId',
        parent: 'Schedule',
        component: withRouteParams(PictureScheduleScreen),
      },
      {
        name: 'AssignmentEditor',
        path: 'schedule/edit',
        parent: 'Schedule',
        permission,
        component: withRouteParams(
          lazy(() => import('./editor/AssignmentEditorScreen')),
        ),
      },
      {
        name: 'LateVisits',
        path: 'schedule/late',
        parent: 'Schedule',
        permission,
        component: lazy(() => import('./attendance/LateVisitsScreen')),
      },
      {
        name: 'UncoveredVisits',
        path: 'schedule/uncovered',
        parent: 'Schedule',
        permission,
        component: lazy(() => import('./UncoveredVisitsScreen')),
      },
      {
        name: 'Attendance',
        path: 'attendance',
        permission,
        component: lazy(() => import('./attendance/AttendanceScreen')),
      },
      {
        name: 'PersonAttendance',
        path: 'attendance/:by/:personId/:from/:to',
        parent: 'Attendance',
        permission,
        component: withRouteParams(
          lazy(() => import('./attendance/PersonAttendanceScreen')),
        ),
      },
    ],
    links: [
      {
        screen: 'Schedule',
        labelKey: 'schedule.title',
        icon: 'calendar-month-outline',
        order: 20,
      },
    ],
    'admin.links': [
      {
        screen: 'Attendance',
        labelKey: 'attendance.title',
        icon: 'account-check-outline',
        order: 45,
        permission,
      },
    ],
    'admin.quickActions': [
      {
        screen: 'AssignmentEditor',
        labelKey: 'schedule.new',
        icon: 'calendar-plus',
        order: 40,
        permission,
      },
    ],
    'admin.attention': [
      {
        counter: 'lateVisits',
        screen: 'LateVisits',
        labelKey: 'attendance.lateToday',
        icon: 'clock-alert-outline',
        tone: 'bad',
        order: 5,
        permission,
      },
      {
        counter: 'uncoveredVisits',
        screen: 'UncoveredVisits',
        labelKey: 'schedule.uncovered',
        icon: 'account-switch-outline',
        tone: 'caution',
        order: 6,
        permission,
      },
    ],
    'home.main': [{ order: 20, permission, component: LateVisitsSection }],
    'client.overview': [{ order: 25, component: PictureScheduleLink }],
  },
};
