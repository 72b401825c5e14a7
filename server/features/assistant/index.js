import { assistantRoutes } from './routes.js';
import { assistantTables } from './tables.js';

const removeGeneration = ({ orgStore }, { record }) =>
  orgStore.aiGenerations.removeWhere({ recordId: record.id });

export default {
  tables: assistantTables,
  routes: assistantRoutes,
  listeners: {
    'caseNote.deleting': removeGeneration,
    'form.deleting': removeGeneration,
    'incident.deleting': removeGeneration,
    'serviceLog.deleting': removeGeneration,
  },
};
