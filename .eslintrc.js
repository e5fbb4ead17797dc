const { readdirSync } = require('node:fs');
const path = require('node:path');

// Each layer imports only the layers after it.
const LAYERS = ['navigation', 'screens', 'hooks', 'sync', 'redux', 'api', 'db', 'domain', 'utils'];
const STATEFUL_LAYERS = LAYERS.slice(0, LAYERS.indexOf('domain'));

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-config',
  'react-native-date-picker',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-image',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
];

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: getSourcePaths(LAYERS.slice(0, index + 1)),
}));

const listDirectories = (parent) =>
  readdirSync(path.join(__dirname, parent), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${parent}/${name}`);

/** Forbids imports into each of `directories` from the others and from `extraTargets`. */
const isolateDirectories = (directories, extraTargets) =>
  directories.map((directory) => ({
    target: [...directories.filter((other) => other !== directory), ...extraTargets],
    from: directory,
    message: 'Move what two screens use to their area, src/screens/common or src/components.',
  }));

// A screen imports its own files, the files directly in its area, and src/screens/common.
const SHARED_SCREEN_PARTS = './src/screens/common';
const screenAreas = listDirectories('./src/screens').filter((area) => area !== SHARED_SCREEN_PARTS);
const screenZones = [
  ...isolateDirectories(screenAreas, [SHARED_SCREEN_PARTS]),
  ...screenAreas.flatMap((area) => isolateDirectories(listDirectories(area), [`${area}/*.js`])),
];

// Unlike airbnb's list, this allows for...of, which Hermes runs natively.
const RESTRICTED_SYNTAX = ['ForInStatement', 'LabeledStatement', 'WithStatement'];
const NON_RELEASE_SYNTAX = {
  selector: "Identifier[name='__DEV__'], Literal[value='web'], Property[key.name='web']",
  message: 'Shipping code has no development or browser branch. Pass a stand-in from dev/.',
};

module.exports = {
  root: true,
  extends: ['airbnb', 'airbnb/hooks', 'plugin:react/jsx-runtime', 'prettier'],
  parserOptions: { ecmaVersion: 'latest' },
  env: { es2024: true },
  globals: { AbortController: 'readonly', FormData: 'readonly', WebSocket: 'readonly' },
  ignorePatterns: ['android/', 'build/', 'ios/', 'server/.venv/', '!.eslintrc.js'],
  reportUnusedDisableDirectives: true,
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          ...screenZones,
          { target: './src/api', from: './src/db' },
          {
            target: getSourcePaths(['components', 'themes', 'translations', 'assets', 'device']),
            from: getSourcePaths(STATEFUL_LAYERS),
          },
          {
            target: getSourcePaths([...LAYERS, 'components', 'themes', 'translations', 'assets']),
            from: './src/device',
            message: 'Get device adapters from useDevice().',
          },
          {
            target: getSourcePaths(['sync', 'redux', 'api', 'db', 'domain', 'utils', 'device']),
            from: getSourcePaths(['components', 'themes', 'translations']),
          },
          {
            target: getSourcePaths(['themes', 'translations', 'assets']),
            from: './src/components',
          },
          { target: ['./src', './App.js', './index.js'], from: ['./dev', './__tests__'] },
        ],
      },
    ],
    // The resolver does not read the `exports` field of these packages.
    'import/no-unresolved': [
      'error',
      { ignore: ['^lucide-react-native/icons/', '^qr(/|$)', '^supercluster$', '^uuid$'] },
    ],
    'import/extensions': ['error', 'ignorePackages', { js: 'never' }],
    'import/prefer-default-export': 'off',
    // Redux Toolkit reducers assign to an Immer draft.
    'no-param-reassign': ['error', { props: true, ignorePropertyModificationsFor: ['state'] }],
    'no-restricted-imports': [
      'error',
      { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
      ...DEVICE_LIBRARIES.map((name) => ({ name, message: 'Only src/device imports it.' })),
    ],
    'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    // The sync queue sends requests in sequence.
    'no-await-in-loop': 'off',
    'react/function-component-definition': [
      'error',
      { namedComponents: 'arrow-function', unnamedComponents: 'arrow-function' },
    ],
    'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
    'react/jsx-props-no-spreading': 'off',
    'react/prop-types': 'off',
  },
  overrides: [
    {
      files: ['src/**', './App.js', './index.js'],
      rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, NON_RELEASE_SYNTAX] },
    },
    {
      files: ['src/device/**', '__tests__/unit/device/**'],
      rules: { 'no-restricted-imports': ['error', 'lucide-react-native'] },
    },
    {
      files: ['__tests__/**', 'dev/**', 'scripts/**', 'benchmarks/**', '*.config.js'],
      env: { browser: true },
      rules: {
        'import/no-extraneous-dependencies': ['error', { devDependencies: true }],
        'no-console': 'off',
      },
    },
    {
      files: ['__tests__/{unit,screens,support}/**'],
      extends: ['plugin:jest/recommended'],
    },
  ],
};
