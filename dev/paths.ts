import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');
export const REACT_NATIVE_CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@react-native-community/cli/build/bin.js',
);
