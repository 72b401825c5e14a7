import { lazy } from 'react';
import { fillPermissions } from '../../../rules/forms';
import enTerms from '../../../rules/locales/en/formTerms.json';
import esTerms from '../../../rules/locales/es/formTerms.json';
import { ANY_USER } from '../../../rules/permissions';
import { withRouteParams } from '../../navigation/withRouteParams';
import DraftFormRows from './filling/DraftFormRows';
import en from './locales/en.json';
import es from './locales/es.json';
import { formType, templateType, workflowType } from './recordTypes';
import HandoverHost from './signing/HandoverHost';
import HomeRequests from './signing/HomeRequests';

const loadScreen = importComponent => withRouteParams(lazy(importComponent));

const formScreens = [
  {
    name: 'NewForm',
    path: 'forms/new',
    permission: fillPermissions,
    component: loadScreen(() => import('./filling/NewFormScreen')),
  },
  {
    name: 'Form',
    path: 'forms/:id',
    component: loadScreen(() => import('./filling/FormDetail')),
  },
  {
    name: 'Template',
    path: 'forms/templates/:id',
    component: loadScreen(() => import('./templates/TemplateDetail')),
  },
  {
    name: 'NewWorkflow',
    path: 'workflows/new',
    permission: 'form-manage',
    component: loadScreen(() => import('./builder/WorkflowBuilder')),
  },
  {
    name: 'Workflow',
    path: 'workflows/:id',
    permission: 'form-manage',
    component: loadScreen(() => import('./workflows/WorkflowDetail')),
  },
].map(screen => ({ ...screen, parent: 'Forms' }));

const templateScreens = [
  {
    name: 'FormTemplates',
    path: 'admin/templates',
    component: loadScreen(() => import('./templates/TemplateList')),
  },
  {
    name: 'TemplateEditor',
    path: 'admin/templates/edit',
    component: lazy(() => import('./templates/TemplateEditor')),
  },
  {
    name: 'TemplateTranslation',
    path: 'admin/templates/:id/:language',
    component: loadScreen(() => import('./templates/TranslationScreen')),
  },
].map(screen => ({
  ...screen,
  parent: 'FormTemplates',
  permission: 'template-manage',
}));

const createAttentionEntry = (counter, status, icon) => ({
  counter,
  screen: 'Forms',
  params: { status },
  labelKey: `workflows.attention.${status}`,
  icon,
  order: 75,
  permission: 'form-manage',
});

export default {
  messages: {
    en: { ...en, formTerms: enTerms },
    es: { ...es, formTerms: esTerms },
  },
  slots: {
    screens: [
      {
        name: 'Forms',
        path: 'forms',
        component: loadScreen(() => import('./FormsScreen')),
      },
      {
        name: 'SignatureRequest',
        path: 'signature-requests/:id',
        parent: 'Home',
        permission: ANY_USER,
        component: loadScreen(() => import('./signing/SignatureRequestScreen')),
      },
      ...formScreens,
      ...templateScreens,
    ],
    links: [
      {
        screen: 'Forms',
        labelKey: 'forms.title',
        icon: workflowType.icon,
        order: 70,
        counter: 'ownSignaturesDue',
      },
    ],
    'admin.links': [
      {
        screen: 'FormTemplates',
        labelKey: 'templates.title',
        icon: templateType.icon,
        order: 60,
        isSetup: true,
        permission: 'template-manage',
      },
    ],
    'admin.quickActions': [
      {
        screen: 'NewForm',
        labelKey: 'forms.fill',
        icon: formType.icon,
        order: 70,
        permission: fillPermissions,
      },
      {
        screen: 'NewWorkflow',
        labelKey: 'workflows.new',
        icon: workflowType.icon,
        order: 71,
        permission: 'form-manage',
      },
    ],
    'admin.attention': [
      createAttentionEntry('expiringConsents', 'expiring', 'calendar-clock'),
      createAttentionEntry(
        'declinedWorkflows',
        'declined',
        'close-circle-outline',
      ),
    ],
    'admin.searchResults': [
      { component: lazy(() => import('./templates/TemplateMatches')) },
    ],
    'client.overview': [
      { order: 60, component: lazy(() => import('./filling/ClientFormsCard')) },
    ],
    'home.main': [{ order: 15, permission: ANY_USER, component: HomeRequests }],
    'home.drafts': [{ order: 70, component: DraftFormRows }],
    background: [{ permission: ANY_USER, component: HandoverHost }],
  },
};
