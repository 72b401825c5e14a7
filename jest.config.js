// The phone app under React Native's preset. Libraries run their own JavaScript
// over the stand-in native modules of `test/native/standIns/`.
const packagesToTransform = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus/bytes',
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

// These need React Native's Babel preset or the worklets plugin. Sucrase compiles
// the other libraries many times faster.
const packagesForBabel = [
  'react-native/',
  '@react-native/',
  '@gorhom',
  'react-native-drawer-layout',
  'react-native-get-random-values',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: 'react-native',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/test/native'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    [`node_modules/(?!${packagesForBabel.join('|')}).+\\.(m?js|tsx?)$`]: [
      '@sucrase/jest-plugin',
      { jsxRuntime: 'automatic' },
    ],
    '\\.jsx$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${packagesToTransform.join('|')})`,
    // React's renderer is large, and is CommonJS already.
    'react-native/Libraries/Renderer/implementations/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
  clearMocks: true,
});

export default {
  testTimeout: 120000,
  // With a cold cache, each further worker would compile the whole app again.
  maxWorkers: 1,
  // RTK Query's cache timers outlive the last test by a minute.
  forceExit: true,
  projects: [
    createProject('android', ['**/*.test.js']),
    createProject('ios', ['**/device/*.test.js']),
  ],
};
