// The counts on sidebar links and the admin dashboard. A feature declares
// `counters: { [name]: { permission, count(context) } }`.
import * as z from 'zod';
import { ANY_USER, hasPermission } from '../../../rules/permissions.js';

async function readCounters(context) {
  const { runtime, actor, query } = context;
  const requestedNames = query.names?.split(',');
  const counts = {};
  for (const [name, counter] of Object.entries(runtime.counters)) {
    const isRequested = requestedNames?.includes(name) ?? true;
    if (isRequested && hasPermission(actor, counter.permission)) {
      counts[name] = await counter.count(context);
    }
  }
  return counts;
}

const countersRoute = {
  method: 'GET',
  url: '/counters',
  summary: "Count what needs the caller's attention",
  permission: ANY_USER,
  query: z.object({ names: z.string().max(1000).optional() }),
  handler: readCounters,
};

export default { routes: [countersRoute] };
