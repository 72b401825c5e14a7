import { extractTextJob, recognizePageJob } from './jobs.js';
import { documentRoutes } from './routes.js';
import { documentPagesTable, documentsTable } from './tables.js';

export default {
  tables: [documentsTable, documentPagesTable],
  routes: documentRoutes,
  jobs: [extractTextJob, recognizePageJob],
};
