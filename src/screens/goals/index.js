import { lazy } from 'react';
import enTerms from '../../../rules/locales/en/goalTerms.json';
import esTerms from '../../../rules/locales/es/goalTerms.json';
import { lazyWithPreload } from '../../navigation/preloadedComponents';
import { withRouteParams } from '../../navigation/withRouteParams';
import en from './locales/en.json';
import es from './locales/es.json';

const ObservationsScreen = lazyWithPreload(
  () => import('./ObservationsScreen'),
);
const GoalProgressCard = lazyWithPreload(
  () => import('./plan/GoalProgressCard'),
);
const GoalsTab = lazyWithPreload(() => import('./plan/GoalsTab'));
const LogObservations = lazyWithPreload(
  () => import('./recording/LogObservations'),
);
const Recorder = lazyWithPreload(() => import('./recording/Recorder'));

export default {
  messages: {
    en: { ...en, goalTerms: enTerms },
    es: { ...es, goalTerms: esTerms },
  },
  slots: {
    screens: [
      {
        name: 'Observations',
        path: 'clients/:clientId/entries',
        parent: 'Clients',
        permission: 'work-record',
        component: withRouteParams(ObservationsScreen),
      },
    ],
    'client.tabs': [
      {
        name: 'goals',
        labelKey: 'goals.title',
        order: 20,
        component: GoalsTab,
      },
      {
        name: 'trends',
        labelKey: 'trends.title',
        order: 30,
        component: lazy(() => import('./trends/TrendsTab')),
      },
    ],
    'client.overview': [{ order: 10, component: GoalProgressCard }],
    'activeShift.section': [
      { order: 20, permission: 'work-record', component: Recorder },
    ],
    'serviceLog.section': [{ order: 10, component: LogObservations }],
  },
};
