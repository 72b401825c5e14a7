import { formRoutes } from './formRoutes.js';
import { addStarterTemplates } from './starterTemplates.js';
import { formsTable, formTemplatesTable } from './tables.js';
import { templateRoutes } from './templateRoutes.js';

export default {
  tables: [formTemplatesTable, formsTable],
  routes: [...templateRoutes, ...formRoutes],
  listeners: { 'organization.created': addStarterTemplates },
};
