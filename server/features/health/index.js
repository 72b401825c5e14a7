import { PUBLIC } from '../../../rules/permissions.js';

const healthRoute = {
  method: 'GET',
  url: '/health',
  summary: 'Check that the server can reach its database',
  permission: PUBLIC,
  handler: ({ runtime }) => runtime.transact(null, () => ({ status: 'ok' })),
};

export default { routes: [healthRoute] };
