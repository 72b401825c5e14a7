/** Forbids relative imports from the given top-level directories. */
const forbidImportsFrom = (...directories) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: directories.flatMap(name => [
        `**/../${name}/**`,
        `./${name}/**`,
      ]),
    },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['dist', 'android', 'ios', 'test-results'],
  overrides: [
    {
      files: ['*.js', '*.jsx'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
      rules: {
        'no-undef': 'error',
        'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      },
    },
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.*'],
      env: { node: true },
    },
    {
      files: ['web/**', 'dev/web/**', 'test/browser/**', 'bench/**'],
      env: { browser: true },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['rules/**'],
      rules: forbidImportsFrom('src', 'server', 'native', 'web', 'dev', 'test'),
    },
    {
      files: ['src/**', './App.jsx'],
      rules: forbidImportsFrom('server', 'native', 'web', 'dev', 'test'),
    },
    {
      files: ['server/**'],
      rules: forbidImportsFrom('src', 'native', 'web', 'dev', 'test'),
    },
    {
      files: ['native/**', './index.js'],
      rules: forbidImportsFrom('server', 'web', 'dev', 'test'),
    },
    {
      files: ['web/**'],
      rules: forbidImportsFrom('server', 'native', 'dev', 'test'),
    },
  ],
};
