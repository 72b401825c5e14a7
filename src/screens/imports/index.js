import { lazy } from 'react';
import { CLIENT_IMPORT, STAFF_IMPORT } from '../../../rules/permissions';
import en from './locales/en.json';
import es from './locales/es.json';

const ImportScreen = lazy(() => import('./ImportScreen'));

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'ImportClients',
        path: 'admin/import/clients',
        parent: 'ClientRoster',
        permission: CLIENT_IMPORT,
        component: ImportScreen,
      },
      {
        name: 'ImportStaff',
        path: 'admin/import/staff',
        parent: 'Staff',
        permission: STAFF_IMPORT,
        component: ImportScreen,
      },
    ],
    'admin.quickActions': [
      {
        screen: 'ImportClients',
        labelKey: 'imports.clients.title',
        icon: 'file-account-outline',
        order: 190,
        permission: CLIENT_IMPORT,
      },
      {
        screen: 'ImportStaff',
        labelKey: 'imports.staff.title',
        icon: 'file-table-outline',
        order: 191,
        permission: STAFF_IMPORT,
      },
    ],
  },
};
