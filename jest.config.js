/** Name prefixes of the packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  '@shopify/flash-list',
  'd3-',
  '@scure',
  '@noble',
];

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // The React Native build of axios needs XMLHttpRequest, which Jest lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
    clearMocks: true,
  };
}

const ACCEPTANCE_TESTS = ['<rootDir>/test/acceptance/**/*.test.ts?(x)'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('unit', 'ios', [
      '<rootDir>/{src,dev}/**/__tests__/**/*.test.ts?(x)',
    ]),
    createProject('acceptance-ios', 'ios', ACCEPTANCE_TESTS),
    createProject('acceptance-android', 'android', ACCEPTANCE_TESTS),
  ],
};
