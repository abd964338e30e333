module.exports = {
  dependencies: {
    // It causes blank screens on Android, where the adapter draws a near-opaque colour.
    '@react-native-community/blur': { platforms: { android: null } },
  },
};
