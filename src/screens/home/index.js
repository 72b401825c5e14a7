import { ANY_USER } from '../../../rules/permissions';
import DataRefresher from './components/DataRefresher';
import FieldDataLoader from './components/FieldDataLoader';
import HomeScreen from './HomeScreen';
import en from './locales/en.json';
import es from './locales/es.json';

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'Home',
        path: 'home',
        permission: ANY_USER,
        component: HomeScreen,
      },
    ],
    links: [
      {
        screen: 'Home',
        labelKey: 'home.title',
        icon: 'home-outline',
        order: 10,
        permission: ANY_USER,
      },
    ],
    background: [
      { permission: ANY_USER, component: DataRefresher },
      { component: FieldDataLoader },
    ],
  },
};
