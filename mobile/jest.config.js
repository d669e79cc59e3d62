const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/test/support/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@scure|gifted-charts))',
  ],
});

// Leaves Node's fetch in place: Expo's needs native code.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  globalSetup: '<rootDir>/test/support/startDemo.js',
  globalTeardown: '<rootDir>/test/support/stopDemo.js',
  testTimeout: 120_000,
  maxWorkers: '50%',
};
