const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { assertReleaseConfig } = require('./tools/native/releaseConfig');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines both values, which Metro's cache would not notice.
  cacheVersion: JSON.stringify([process.env.BACKEND_URL, process.env.API_KEY]),
  transformer: {
    // Metro calls this for every bundle, whether Gradle, Xcode or the command line requests it.
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) assertReleaseConfig(process.env);
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependencies);
    },
  },
});
