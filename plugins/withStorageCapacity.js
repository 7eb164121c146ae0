const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// A restore holds the old data and a 100 MB backup at the same time. The rest is for SQLite's overhead.
const DATABASE_MEGABYTES = '400';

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
