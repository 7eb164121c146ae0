const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// An import holds the old data and a 25 MB backup at the same time.
const DATABASE_MEGABYTES = '200';

/**
 * Raises AsyncStorage's 6 MB database limit on Android.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_MEGABYTES,
    );
    return modConfig;
  });
