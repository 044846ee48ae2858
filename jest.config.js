const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  '@reduxjs',
  '@shopify',
  'immer',
  'jschardet',
  'react-redux',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/app', '<rootDir>/data', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['**/*.test.tsx'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/dev/testing/jest/libraryMocks.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/jest/configureTestingLibrary.js',
    ],
    moduleNameMapper: {
      '\\.ttf$': '<rootDir>/dev/testing/jest/fontStub.js',
    },
  };
}

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 120_000,
  // Each screen test file adds tens of megabytes to its worker's heap. A worker
  // of 2 GB takes longer to exit than the 500 ms after which Jest kills it.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
