import { ANY_USER } from '../../../rules/permissions';
import { lazyWithPreload } from '../../navigation/preloadedComponents';
import RefusalBanner from './components/RefusalBanner';
import SyncStatusButton from './components/SyncStatusButton';
import en from './locales/en.json';
import es from './locales/es.json';

const SettingsScreen = lazyWithPreload(() => import('./SettingsScreen'));

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'Settings',
        path: 'settings',
        permission: ANY_USER,
        component: SettingsScreen,
      },
    ],
    links: [
      {
        screen: 'Settings',
        labelKey: 'settings.title',
        icon: 'cog-outline',
        order: 100,
        permission: ANY_USER,
      },
    ],
    'home.main': [{ order: 1, component: RefusalBanner }],
    'screen.status': [{ permission: ANY_USER, component: SyncStatusButton }],
  },
};
