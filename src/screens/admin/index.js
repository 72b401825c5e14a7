import { lazy } from 'react';
import { adminPanelPermissions } from '../../../rules/permissions';
import en from './locales/en.json';
import es from './locales/es.json';

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'AdminPanel',
        path: 'admin',
        permission: adminPanelPermissions,
        component: lazy(() => import('./dashboard/AdminPanelScreen')),
      },
    ],
    links: [
      {
        screen: 'AdminPanel',
        labelKey: 'navigation.adminPanel',
        icon: 'shield-account-outline',
        order: 110,
        permission: adminPanelPermissions,
      },
    ],
    'admin.links': [
      {
        screen: 'AdminPanel',
        labelKey: 'admin.dashboard',
        icon: 'view-dashboard-outline',
        order: 0,
        permission: adminPanelPermissions,
      },
    ],
  },
};
