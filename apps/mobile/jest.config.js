// Packages that ship ES modules, Flow or TypeScript to React Native.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@d11',
  '@fortawesome/react-native-fontawesome',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'kdbush',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // With a cold cache, the first test of a file also transpiles React Native's lazy modules.
  testTimeout: 120_000,
};
