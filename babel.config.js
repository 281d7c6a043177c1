const { validateApiBaseUrl } = require('./scripts/validateApiBaseUrl');

module.exports = api => {
  // A wrong address must stop the build, not fail on a patient's phone.
  if (api.caller(caller => caller?.name === 'metro')) {
    validateApiBaseUrl(process.env.API_BASE_URL, { isRelease: !api.env('development') });
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module:react-native-dotenv', { allowlist: ['API_BASE_URL'], quiet: true }],
      // Dependencies ship `export * as name`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
