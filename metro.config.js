const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the relay's address into the bundle, so a new address must not reuse cached files.
  cacheVersion: `relay:${process.env.RELAY_URL ?? ''}`,
});
