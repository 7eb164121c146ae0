const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/support/emptyStylesheet.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  // Jest's resolver misreads this package's wildcard exports.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
};

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  'nativewind',
  'standard-navigation',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,services}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    // Animations then advance only while a test waits. `FakeClock` needs the real `setImmediate`.
    fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`, '/plugin/'],
    moduleNameMapper,
  };
}

module.exports = {
  // The first run on a machine transpiles React Native inside a test.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,store,project}/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/nodeSetup.ts'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
