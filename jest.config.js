// Name prefixes of the packages that are published as ES modules, JSX or Flow.
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@formatjs',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testTimeout: 180_000,
  globalSetup: '<rootDir>/tests/support/globalSetup.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupLibraries.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
};
