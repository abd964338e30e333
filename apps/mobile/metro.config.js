const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspaceRoot = path.resolve(__dirname, '../..');
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [workspaceRoot],
  resolver: {
    // Without module-sync, Metro bundles both the ES and the CommonJS build of Redux Toolkit.
    unstable_conditionNames: [...defaultConfig.resolver.unstable_conditionNames, 'module-sync'],
  },
});
