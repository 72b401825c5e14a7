import AlertSettingsCard from './components/AlertSettingsCard';
import PingRecorder from './components/PingRecorder';
import ShiftAlerts from './components/ShiftAlerts';
import TrackingNotice from './components/TrackingNotice';
import en from './locales/en.json';
import es from './locales/es.json';

export default {
  messages: { en, es },
  slots: {
    background: [{ component: PingRecorder }, { component: ShiftAlerts }],
    'activeShift.section': [{ order: 100, component: TrackingNotice }],
    'settings.section': [{ order: 35, component: AlertSettingsCard }],
  },
};
