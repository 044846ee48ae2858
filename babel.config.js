const {
  BUILD_SETTING_NAMES,
  checkReleaseSettings,
} = require('./buildSettings');

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  if (api.env('production') && isMetro) {
    checkReleaseSettings(process.env);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'module-resolver',
        { alias: { '@app': './app', '@data': './data', '@dev': './dev' } },
      ],
      [
        'transform-inline-environment-variables',
        { include: BUILD_SETTING_NAMES },
      ],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
