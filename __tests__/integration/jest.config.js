const unitConfig = require('../../jest.config');

/** Real screens and real sync code against the real server. */
module.exports = {
  ...unitConfig,
  preset: '@react-native/jest-preset',
  roots: ['__tests__/integration'],
  testMatch: ['**/*.test.ts?(x)'],
  globalSetup: '<rootDir>/__tests__/integration/harness/globalSetup.ts',
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/integration/harness/configureTestingLibrary.ts',
  ],
  testTimeout: 120_000,
};
