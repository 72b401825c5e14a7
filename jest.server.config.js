// `rules/` and `server/` run as native ES modules, with no transform.
export default {
  testEnvironment: 'node',
  roots: ['<rootDir>/test/rules', '<rootDir>/test/api'],
  transform: {},
  setupFiles: ['<rootDir>/test/support/seedPropertyTests.js'],
  testTimeout: 60000,
  workerIdleMemoryLimit: '1500MB',
};
