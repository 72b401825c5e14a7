import { extractTextJob, recognizePageJob } from './jobs.js';
import { documentRoutes } from './routes.js';
import {
  documentPagesTable,
  documentsTable,
  pendingFilesTable,
} from './tables.js';

export default {
  tables: [documentsTable, documentPagesTable, pendingFilesTable],
  routes: documentRoutes,
  jobs: [extractTextJob, recognizePageJob],
};
