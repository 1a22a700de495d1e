// Packages that ship untranspiled or ES module code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'msw',
  'rettime',
  'until-async',
  '@open-draft',
];

module.exports = {
  // A cold run transforms React Native inside the first test of each worker.
  testTimeout: 300_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    clearMocks: true,
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/empty-module.ts',
      '^@/(.*)$': '<rootDir>/$1',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
