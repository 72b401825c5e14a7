import { lazy } from 'react';
import enTerms from '../../../rules/locales/en/incidentTerms.json';
import esTerms from '../../../rules/locales/es/incidentTerms.json';
import { createRecordSlots } from '../../components/records/client/createRecordSlots';
import { lazyWithPreload } from '../../navigation/preloadedComponents';
import DeadlinesSection from './components/DeadlinesSection';
import IncidentRow from './components/IncidentRow';
import { incidentType } from './incidentType';
import en from './locales/en.json';
import es from './locales/es.json';

const ReportIncidentButton = lazyWithPreload(
  () => import('./components/ReportIncidentButton'),
);
const IncidentEditor = lazyWithPreload(() => import('./editor/IncidentEditor'));
const NewIncidentEditor = lazyWithPreload(
  () => import('./editor/NewIncidentEditor'),
);
const UnreportedIncidentsScreen = lazyWithPreload(
  () => import('./UnreportedIncidentsScreen'),
);
const IncidentView = lazyWithPreload(() => import('./view/IncidentView'));

const recordSlots = createRecordSlots(incidentType, {
  order: 60,
  counter: 'incidentsToReview',
  components: {
    Row: IncidentRow,
    View: IncidentView,
    Editor: IncidentEditor,
    NewEditor: NewIncidentEditor,
  },
});

export default {
  messages: {
    en: { ...en, incidentTerms: enTerms },
    es: { ...es, incidentTerms: esTerms },
  },
  slots: {
    ...recordSlots,
    screens: [
      ...recordSlots.screens,
      {
        name: 'UnreportedIncidents',
        path: 'incidents/unreported',
        parent: 'Incidents',
        component: UnreportedIncidentsScreen,
      },
      {
        name: 'DeadlineRules',
        path: 'admin/deadlines',
        permission: 'organization-manage',
        component: lazy(() => import('./rules/DeadlineRulesScreen')),
      },
    ],
    'admin.links': [
      {
        screen: 'DeadlineRules',
        labelKey: 'deadlineRules.title',
        icon: 'timer-alert-outline',
        order: 75,
        isSetup: true,
        permission: 'organization-manage',
      },
    ],
    'admin.attention': [
      ...recordSlots['admin.attention'],
      {
        counter: 'incidentsToReport',
        screen: 'UnreportedIncidents',
        labelKey: 'incidents.unreported',
        icon: 'timer-alert-outline',
        tone: 'bad',
        order: 5,
        permission: incidentType.reviewPermission,
      },
    ],
    'home.main': [{ order: 12, component: DeadlinesSection }],
    'activeShift.section': [
      { order: 10, permission: 'work-record', component: ReportIncidentButton },
    ],
  },
};
