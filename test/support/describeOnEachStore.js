import { startTestServer } from './startTestServer.js';

/** Returns an object that becomes a running server before the suite's tests. */
export function setUpServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.parts.clock.reset());
  afterAll(() => server.stop());
  return server;
}

/** Declares the tests of `defineTests(server)` once for each store. */
export function describeOnEachStore(name, defineTests, options) {
  describe.each(['memory', 'postgres'])(`${name} on %s`, store => {
    defineTests(setUpServer({ ...options, store }));
  });
}
