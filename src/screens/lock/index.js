import { PUBLIC } from '../../../rules/permissions';
import SwitchUserButton from './components/SwitchUserButton';
import en from './locales/en.json';
import es from './locales/es.json';
import LockScreen from './LockScreen';
import SwitchUserScreen from './SwitchUserScreen';

export default {
  messages: { en, es },
  slots: {
    lock: [{ permission: PUBLIC, component: LockScreen }],
    entryScreens: [
      {
        name: 'SwitchUser',
        path: 'switch-user',
        status: 'signedOut',
        component: SwitchUserScreen,
      },
    ],
    'signIn.footer': [
      { order: 10, permission: PUBLIC, component: SwitchUserButton },
    ],
  },
};
