import { lazy } from 'react';
import { lazyWithPreload } from '../../navigation/preloadedComponents';
import en from './locales/en.json';
import es from './locales/es.json';

const DocumentsTab = lazyWithPreload(() => import('./DocumentsTab'));

export default {
  messages: { en, es },
  slots: {
    screens: [
      {
        name: 'Document',
        path: 'documents/:id',
        parent: 'Clients',
        component: lazy(() => import('./DocumentScreen')),
      },
      {
        name: 'DocumentDetails',
        path: 'documents/:id/details',
        parent: 'Clients',
        component: lazy(() => import('./DocumentDetailsScreen')),
      },
    ],
    'client.tabs': [
      {
        name: 'documents',
        labelKey: 'documents.title',
        order: 40,
        scrolls: false,
        component: DocumentsTab,
      },
    ],
  },
};
