// The process zone differs from the zones that tests pass to the app, and it has DST, so code
// that reads local Date getters fails.
process.env.TZ = 'America/Los_Angeles';

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/support/setupHermes.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeModules.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  // The first render of a test file transforms React Native, which takes tens of seconds uncached.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/platform/'],
      setupFiles: ['<rootDir>/test/support/setupHermes.ts'],
    },
    createPlatformProject('ios', [
      '<rootDir>/test/**/*.test.tsx',
      '<rootDir>/test/platform/**/*.test.ts',
    ]),
    createPlatformProject('android', ['<rootDir>/test/{acceptance,platform}/**/*.test.{ts,tsx}']),
  ],
};
