// Far from Vietnam, so that code which reads the local time zone fails on every machine.
process.env.TZ = 'America/Los_Angeles';

// These packages publish untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'kdbush',
  'lucide-react-native',
  'qr',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/dev', '<rootDir>/src'],
  testMatch: ['<rootDir>/__tests__/{unit,screens}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
  // A worker's heap grows with each file. At 1 GB its exit exceeds Jest's 500 ms timeout.
  workerIdleMemoryLimit: '400MB',
};
