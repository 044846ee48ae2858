const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
];

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{app,data,dev}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'ios',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{app,dev}/**/*.test.tsx'],
      transformIgnorePatterns,
    },
  ],
};
