import { lazy } from 'react';
import { authorizationReadPermissions } from '../../../rules/billing/authorizations';
import { billingIcons } from './icons';
import en from './locales/en.json';
import es from './locales/es.json';

const cycles = {
  screen: 'Billing',
  icon: billingIcons.cycle,
  permission: 'billing-manage',
};
const authorizations = {
  screen: 'Authorizations',
  icon: billingIcons.authorization,
  permission: authorizationReadPermissions,
};

const screens = [
  {
    name: 'Billing',
    path: 'billing',
    component: lazy(() => import('./BillingScreen')),
  },
  {
    name: 'BillingCycle',
    path: 'billing/:id',
    parent: 'Billing',
    component: lazy(() => import('./CycleScreen')),
  },
  {
    name: 'Authorizations',
    path: 'authorizations',
    permission: authorizationReadPermissions,
    component: lazy(() => import('./AuthorizationsScreen')),
  },
  {
    name: 'AuthorizationEditor',
    path: 'authorization/:id?',
    parent: 'Authorizations',
    component: lazy(() => import('./AuthorizationEditor')),
  },
  {
    name: 'Payers',
    path: 'payers',
    component: lazy(() => import('./PayersScreen')),
  },
  {
    name: 'Payer',
    path: 'payers/:id',
    parent: 'Payers',
    component: lazy(() => import('./PayerScreen')),
  },
  {
    name: 'PayerEditor',
    path: 'payer-editor/:id?',
    parent: 'Payers',
    component: lazy(() => import('./PayerEditor')),
  },
  {
    name: 'ServiceTermsEditor',
    path: 'service-terms/:id?',
    parent: 'Payers',
    component: lazy(() => import('./ServiceTermsEditor')),
  },
  {
    name: 'BillingProfile',
    path: 'billing-profile',
    parent: 'Payers',
    component: lazy(() => import('./BillingProfileScreen')),
  },
];

export default {
  messages: { en, es },
  slots: {
    screens: screens.map(screen => ({
      permission: 'billing-manage',
      ...screen,
    })),
    'admin.links': [
      {
        ...cycles,
        labelKey: 'billing.title',
        counter: 'billingAdjustments',
        order: 70,
      },
      { ...authorizations, labelKey: 'authorizations.title', order: 71 },
      {
        screen: 'Payers',
        icon: billingIcons.payer,
        permission: 'billing-manage',
        labelKey: 'payers.title',
        order: 72,
        isSetup: true,
      },
    ],
    'admin.quickActions': [
      {
        screen: 'AuthorizationEditor',
        icon: billingIcons.authorization,
        permission: 'billing-manage',
        labelKey: 'authorizations.add',
        order: 71,
      },
    ],
    'home.main': [
      {
        order: 80,
        permission: 'billing-manage',
        component: lazy(() => import('./components/BillingHomeSection')),
      },
    ],
    'admin.attention': [
      {
        ...cycles,
        counter: 'cyclesToExport',
        labelKey: 'billing.toExport',
        tone: 'notice',
        order: 72,
      },
      {
        ...authorizations,
        params: { view: 'attention' },
        counter: 'authorizationsAtRisk',
        labelKey: 'authorizations.atRisk',
        tone: 'caution',
        order: 71,
      },
      {
        ...cycles,
        icon: billingIcons.adjustment,
        params: { tab: 'adjustments' },
        counter: 'billingAdjustments',
        labelKey: 'billing.adjustments.toMake',
        tone: 'caution',
        order: 72,
      },
    ],
    'client.overview': [
      {
        order: 70,
        permission: authorizationReadPermissions,
        component: lazy(() => import('./components/ClientAuthorizations')),
      },
    ],
  },
};
