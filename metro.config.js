const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// Metro would otherwise crawl and watch the Python environment, native builds and test output.
const BLOCKED_DIRECTORIES = [
  '.dev',
  'android',
  'build',
  'ios',
  'screenshots',
  'server',
  'test-results',
];

const createDirectoryPattern = (directory) =>
  new RegExp(`^${path.join(__dirname, directory).replace(/\W/g, '\\$&')}($|[/\\\\])`);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...BLOCKED_DIRECTORIES.map(createDirectoryPattern),
    ],
  },
});
