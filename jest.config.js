// The phone app under React Native's preset. Libraries run their own JavaScript
// over the stand-in native modules of `test/native/standIns/`.
const packagesToTransform = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@noble',
  '@reduxjs',
  'content-disposition',
  'gifted-charts-core',
  'immer',
  'p-queue',
  'p-timeout',
  'react-redux',
  'uuid',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: 'react-native',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/test/native'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${packagesToTransform.join('|')})`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
  clearMocks: true,
});

export default {
  testTimeout: 120000,
  // RTK Query's cache timers outlive the last test by a minute.
  forceExit: true,
  projects: [
    createProject('android', ['**/*.test.js']),
    createProject('ios', ['**/device/*.test.js']),
  ],
};
