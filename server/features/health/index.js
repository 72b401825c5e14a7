import { PUBLIC } from '../../../rules/permissions.js';

const healthRoute = {
  method: 'GET',
  url: '/health',
  summary: 'Check that the server can reach its database',
  permission: PUBLIC,
  async handler({ runtime }) {
    await runtime.transact(null, ({ store }) => store.dataKeys.count());
    return { status: 'ok' };
  },
};

export default { routes: [healthRoute] };
