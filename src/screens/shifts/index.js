import { lazy } from 'react';
import { lazyWithPreload } from '../../navigation/preloadedComponents';
import { withRouteParams } from '../../navigation/withRouteParams';
import RunningShiftBar from './components/RunningShiftBar';
import TodaySection from './components/TodaySection';
import UnscheduledVisitButton from './components/UnscheduledVisitButton';
import en from './locales/en.json';
import es from './locales/es.json';

const ActiveShiftScreen = lazyWithPreload(() => import('./ActiveShiftScreen'));
const ShiftDetail = lazyWithPreload(() => import('./ShiftDetail'));
const StartShiftScreen = lazyWithPreload(() => import('./StartShiftScreen'));

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'StartShift',
        path: 'shifts/start',
        parent: 'Home',
        permission: 'work-record',
        component: StartShiftScreen,
      },
      {
        name: 'EnterVisit',
        path: 'shifts/enter',
        parent: 'VisitExceptions',
        permission: 'record-review',
        component: withRouteParams(lazy(() => import('./EnterVisitScreen'))),
      },
      {
        name: 'ActiveShift',
        path: 'shifts/:id/active',
        parent: 'Home',
        component: ActiveShiftScreen,
      },
      {
        name: 'Shift',
        path: 'shifts/:id',
        parent: 'ServiceLogs',
        component: withRouteParams(ShiftDetail),
      },
    ],
    'screen.banner': [{ component: RunningShiftBar }],
    'home.main': [
      { order: 10, permission: 'work-record', component: TodaySection },
      {
        order: 11,
        permission: 'work-record',
        component: UnscheduledVisitButton,
      },
    ],
  },
};
