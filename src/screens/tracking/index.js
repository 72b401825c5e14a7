import { lazyWithPreload } from '../../navigation/preloadedComponents';
import PingRecorder from './components/PingRecorder';
import ShiftAlerts from './components/ShiftAlerts';
import en from './locales/en.json';
import es from './locales/es.json';

const AlertSettingsCard = lazyWithPreload(
  () => import('./components/AlertSettingsCard'),
);
const TrackingNotice = lazyWithPreload(
  () => import('./components/TrackingNotice'),
);

export default {
  messages: { en, es },
  slots: {
    background: [{ component: PingRecorder }, { component: ShiftAlerts }],
    'activeShift.section': [{ order: 100, component: TrackingNotice }],
    'settings.section': [{ order: 35, component: AlertSettingsCard }],
  },
};
