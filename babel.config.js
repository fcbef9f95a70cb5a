const {dependencies} = require('./package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the runtime's version, Babel copies newer helpers into every module.
      {enableBabelRuntime: dependencies['@babel/runtime']},
    ],
  ],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@app': './src',
          '@assets': './assets',
          '@dev': './dev',
          '@test': './test',
        },
      },
    ],
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {production: {plugins: ['transform-remove-console']}},
};
