import { lazyWithPreload } from '../../navigation/preloadedComponents';
import { withRouteParams } from '../../navigation/withRouteParams';
import en from './locales/en.json';
import es from './locales/es.json';

const ClientProfile = lazyWithPreload(() => import('./ClientProfile'));
const ClientsScreen = lazyWithPreload(() => import('./ClientsScreen'));
const OverviewTab = lazyWithPreload(() => import('./components/OverviewTab'));

export default {
  messages: { en, es },
  slots: {
    screens: [
      { name: 'Clients', path: 'clients', component: ClientsScreen },
      {
        name: 'Client',
        path: 'clients/:id',
        parent: 'Clients',
        component: withRouteParams(ClientProfile),
      },
    ],
    links: [
      {
        screen: 'Clients',
        labelKey: 'clients.title',
        icon: 'account-heart-outline',
        order: 30,
      },
    ],
    'client.tabs': [
      {
        name: 'overview',
        labelKey: 'clients.overview',
        order: 10,
        component: OverviewTab,
      },
    ],
  },
};
