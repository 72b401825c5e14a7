// Views across all of one client's records.
import { findCareTeams } from './careTeams.js';
import { clientRecordRoutes } from './routes.js';

export default {
  routes: clientRecordRoutes,
  listeners: {
    'fieldData.reading': async (context, { fieldData }) => {
      const clientIds = fieldData.clients.map(client => client.id);
      fieldData.careTeams = await findCareTeams(context, clientIds);
    },
  },
};
