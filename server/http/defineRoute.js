import { PUBLIC } from '../../rules/permissions.js';

/**
 * Checks a route declaration and fills its defaults.
 *
 * - `method`, `url`, `summary`: as in the OpenAPI document.
 * - `permission`: `PUBLIC`, or a requirement for `hasPermission`.
 * - `body`, `query`: zod schemas. The handler gets the parsed values.
 * - `table`: the table of the returned record and of `:id`.
 * - `parentTable`: the table of `:id`, if it is another one.
 * - `status`: 200 by default. 201 marks a create, which is repeatable by `id`.
 * - `audit`: the action for the audit trail, or false. Required on writes.
 * - `handler(context)`: returns the result; by default the `:id` record.
 * - `present(context, record)`: shapes the result, for repeats too.
 * - `transaction: false`: the handler runs outside a transaction and opens its
 *   own with `context.transact(work)`. One that writes returns the result of
 *   `context.transactAndFinish(work)`, which adds the audit entry and the receipt.
 * - `receipt: false`: for a POST that stores nothing, so that a request with a
 *   repeated `Idempotency-Key` runs again.
 * - `isReadOnly: false`: for a GET that writes, locks or enters another organization.
 */
export function defineRoute(route) {
  const name = `${route.method} ${route.url}`;
  const hasIdParameter = /\/:id\b/.test(route.url);
  const idTable = hasIdParameter ? (route.parentTable ?? route.table) : null;
  const needsAudit = route.method !== 'GET' && route.permission !== PUBLIC;
  if (!route.permission) {
    throw new Error(`Route ${name} declares no permission`);
  }
  if (hasIdParameter && !idTable) {
    throw new Error(`Route ${name} declares no table for its :id parameter`);
  }
  if (needsAudit && route.audit === undefined) {
    throw new Error(`Route ${name} declares no audit action`);
  }
  return {
    status: 200,
    transaction: true,
    receipt: true,
    isReadOnly: route.method === 'GET' && route.transaction !== false,
    handler: ({ record }) => record,
    present: (context, result) => result,
    idTable,
    ...route,
  };
}
