// Imports run down each list, never up. Folders on one line may use each other.
const APP_LAYERS = [
  ['providers', 'navigation'],
  ['components'],
  ['notifications'],
  ['redux'],
  ['services'],
  ['ui'],
  ['styles', 'common', 'config'],
];
const SERVER_LAYERS = [
  ['status', 'doctor', 'http'],
  ['geocode', 'report', 'layers', 'government', 'news', 'alerts'],
  ['reading'],
  ['datasets'],
  ['sources'],
  ['storage'],
  ['common'],
];

const downwardOnly = (root, layers) =>
  layers.slice(1).map((folders, index) => ({
    target: folders.map(folder => `${root}/${folder}`),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map(folder => `${root}/${folder}`),
  }));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist', 'android', 'ios', '.data', 'test-results'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...downwardOnly('app', APP_LAYERS),
          ...downwardOnly('server/src', SERVER_LAYERS),
          {target: ['server/src', 'contract/src'], from: ['stand-in', 'app']},
          {target: ['app', 'contract/src', 'stand-in'], from: ['server/src']},
        ],
      },
    ],
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['**/test/**', 'e2e/**'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'off'},
    },
  ],
};
