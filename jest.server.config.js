// `rules/` and `server/` are native ES modules. This runner loads them once per
// worker, in plain Node, instead of once per file in a sandbox.
export default {
  runner: 'jest-light-runner/child-process',
  roots: ['<rootDir>/test/rules', '<rootDir>/test/api'],
  setupFiles: ['<rootDir>/test/support/setUpJest.js'],
  // Much of a test's time is spent waiting for PostgreSQL and for jobs.
  maxWorkers: 3,
};
