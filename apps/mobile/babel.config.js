const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies each helper that is newer than its runtime 7.0 into every module that uses it.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  plugins: ['react-native-worklets/plugin'],
};
