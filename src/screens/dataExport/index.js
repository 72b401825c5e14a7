import { lazy } from 'react';
import en from './locales/en.json';
import es from './locales/es.json';

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'DataExport',
        path: 'admin/data-export',
        permission: 'organization-manage',
        component: lazy(() => import('./DataExportScreen')),
      },
    ],
    'admin.links': [
      {
        screen: 'DataExport',
        labelKey: 'dataExport.title',
        icon: 'database-export-outline',
        permission: 'organization-manage',
        order: 195,
        isSetup: true,
      },
    ],
  },
};
