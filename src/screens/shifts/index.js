import ActiveShiftScreen from './ActiveShiftScreen';
import RunningShiftBar from './components/RunningShiftBar';
import TodaySection from './components/TodaySection';
import en from './locales/en.json';
import es from './locales/es.json';
import StartShiftScreen from './StartShiftScreen';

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
        name: 'ActiveShift',
        path: 'shifts/:id/active',
        parent: 'Home',
        component: ActiveShiftScreen,
      },
    ],
    'screen.banner': [{ component: RunningShiftBar }],
    'home.main': [
      { order: 10, permission: 'work-record', component: TodaySection },
    ],
  },
};
