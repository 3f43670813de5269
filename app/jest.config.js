/* global __dirname */
module.exports = {
  globalSetup: '../test/phone/startServer.cjs',
  globalTeardown: '../test/phone/stopServer.cjs',
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/../test/phone'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/../test/phone/nativeMocks.ts'],
    rootDir: __dirname,
  })),
};
