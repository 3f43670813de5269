/* global __dirname */
module.exports = {
  globalSetup: '../test/phone/startServer.cjs',
  globalTeardown: '../test/phone/stopServer.cjs',
  testTimeout: 120_000,
  // One process, so that the platforms share compiled files and take turns with the sample account.
  maxWorkers: 1,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/../test/phone'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/../test/phone/nativeMocks.ts'],
    transform: { '\\.[jt]sx?$': ['<rootDir>/../test/phone/transformer.cjs', { platform }] },
    rootDir: __dirname,
  })),
};
