// Walks every registered route over the demo agency's records, so that a new
// route is covered as soon as the demo has a record in its table.
import { seedDemoAgency } from '../../dev/demo/seedDemoAgency.js';
import { PUBLIC } from '../../rules/permissions.js';
import { addDays } from '../../rules/time.js';
import { getStaffWideScope } from '../../server/store/scopes.js';
import { addMember, setUpOrganization } from '../support/accounts.js';
import { createApiClient } from '../support/apiClient.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';

const SEED_TIMEOUT_MS = 180000;

describeOnEachStore('every route', server => {
  let routes, foreignAdmin, newHire;

  beforeAll(async () => {
    await seedDemoAgency(server);
    const { admin } = server.demo.users;
    routes = server.runtime.routes.filter(route => route.permission !== PUBLIC);
    newHire = await addMember(server, admin, {
      displayName: 'New Hire',
      role: 'dsp',
    });
    foreignAdmin = await setUpOrganization(server, {
      name: 'Elsewhere',
      timezone: 'UTC',
      admin: { displayName: 'Eve' },
    });
  }, SEED_TIMEOUT_MS);

  async function findDemoRecordId(tableName) {
    const record = await server.runtime.transact(newHire.orgId, ({ store }) =>
      store[tableName].find({}, { sort: 'createdAt', fields: [] }),
    );
    if (!record) {
      throw new Error(`The demo agency has no record in ${tableName}`);
    }
    return record.id;
  }

  async function callRoute(user, route) {
    const { today, clients, users } = server.demo;
    const path = route.idTable
      ? route.url.replace(/:\w+/g, await findDemoRecordId(route.idTable))
      : route.url;
    const input = {
      from: addDays(today, -14),
      to: today,
      date: today,
      weekStart: today,
      clientId: clients.ana.id,
      staffId: users.dsp.id,
    };
    return user[route.method.toLowerCase()](path, input);
  }

  /** Returns the routes whose reply to `user` fails `isExpected`. */
  async function findViolations(user, selectedRoutes, isExpected) {
    const violations = [];
    for (const route of selectedRoutes) {
      const reply = await callRoute(user, route);
      if (!isExpected(reply)) {
        violations.push(`${route.method} ${route.url}: ${reply.status}`);
      }
    }
    return violations;
  }

  const isStaffWide = route =>
    server.runtime.tables.find(table => table.name === route.idTable).scope ===
    getStaffWideScope;

  const namesNoClient = ({ status, body }) => {
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    const clients = Object.values(server.demo.clients);
    return (
      status < 500 &&
      clients.every(
        client =>
          !text.includes(client.id) && !text.includes(client.displayName),
      )
    );
  };

  test('answers 401 with no token', async () => {
    const anonymous = createApiClient(server.url);
    expect(
      await findViolations(anonymous, routes, reply => reply.status === 401),
    ).toEqual([]);
  });

  test("answers 404 for another organization's record", async () => {
    const recordRoutes = routes.filter(route => route.idTable);
    const isNotFound = reply => reply.status === 404;
    expect(
      await findViolations(foreignAdmin, recordRoutes, isNotFound),
    ).toEqual([]);
  });

  test('refuses a record to a DSP who is off the caseload', async () => {
    const recordRoutes = routes.filter(
      route => route.idTable && !(route.method === 'GET' && isStaffWide(route)),
    );
    const isRefused = reply => [403, 404].includes(reply.status);
    expect(await findViolations(newHire, recordRoutes, isRefused)).toEqual([]);
  });

  test('names no client to another organization', async () => {
    const readRoutes = routes.filter(route => route.method === 'GET');
    expect(
      await findViolations(foreignAdmin, readRoutes, namesNoClient),
    ).toEqual([]);
  });

  test('names no client to a DSP who is off the caseload', async () => {
    const readRoutes = routes.filter(route => route.method === 'GET');
    expect(await findViolations(newHire, readRoutes, namesNoClient)).toEqual(
      [],
    );
  });
});
