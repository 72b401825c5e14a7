import { lazy } from 'react';
import ExceptionsHomeRow from './components/ExceptionsHomeRow';
import en from './locales/en.json';
import es from './locales/es.json';

const exceptionsEntry = {
  screen: 'VisitExceptions',
  icon: 'flag-outline',
  counter: 'visitExceptions',
  permission: 'record-review',
};

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'VisitExceptions',
        path: 'admin/visit-exceptions',
        permission: 'record-review',
        component: lazy(() => import('./VisitExceptionsScreen')),
      },
      {
        name: 'AggregatorSettings',
        path: 'admin/aggregator',
        permission: 'organization-manage',
        component: lazy(() => import('./AggregatorSettingsScreen')),
      },
    ],
    'admin.links': [
      { ...exceptionsEntry, labelKey: 'visitExceptions.title', order: 5 },
      {
        screen: 'AggregatorSettings',
        labelKey: 'aggregator.title',
        icon: 'bank-transfer-out',
        order: 85,
        isSetup: true,
        permission: 'organization-manage',
      },
    ],
    'admin.attention': [
      {
        ...exceptionsEntry,
        labelKey: 'visitExceptions.attention',
        tone: 'caution',
        order: 10,
      },
      {
        screen: 'AggregatorSettings',
        counter: 'visitsAwaitingAggregator',
        labelKey: 'aggregator.attention',
        icon: 'bank-transfer-out',
        tone: 'bad',
        order: 9,
        permission: 'organization-manage',
      },
    ],
    'admin.dashboard': [
      {
        order: 30,
        permission: 'record-review',
        component: lazy(() => import('./components/VerifiedShareSection')),
      },
    ],
    'home.approvals': [
      { order: 5, permission: 'record-review', component: ExceptionsHomeRow },
    ],
  },
};
