module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      {allowlist: ['API_URL', 'GOOGLE_MAPS_API_KEY'], quiet: true},
    ],
    ['@babel/plugin-proposal-decorators', {legacy: true}],
    // Metro cannot read zod without it.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
