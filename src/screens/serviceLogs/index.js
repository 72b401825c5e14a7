import { lazyWithPreload } from '../../navigation/preloadedComponents';
import { withRouteParams } from '../../navigation/withRouteParams';
import PendingLogsSection from './components/PendingLogsSection';
import UnfinishedLogsSection from './components/UnfinishedLogsSection';
import en from './locales/en.json';
import es from './locales/es.json';

const ServiceLogDetail = lazyWithPreload(() => import('./ServiceLogDetail'));
const ServiceLogsScreen = lazyWithPreload(() => import('./ServiceLogsScreen'));

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'ServiceLogs',
        path: 'service-logs',
        component: ServiceLogsScreen,
      },
      {
        name: 'ServiceLog',
        path: 'service-logs/:id',
        parent: 'ServiceLogs',
        component: withRouteParams(ServiceLogDetail),
      },
    ],
    links: [
      {
        screen: 'ServiceLogs',
        labelKey: 'serviceLogs.title',
        icon: 'clipboard-text-clock-outline',
        order: 40,
        counter: 'logsToApprove',
      },
    ],
    'home.side': [
      {
        order: 10,
        permission: 'work-record',
        component: UnfinishedLogsSection,
      },
      { order: 20, permission: 'record-review', component: PendingLogsSection },
    ],
  },
};
