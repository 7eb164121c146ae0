const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.SCHEDULE_EXACT_ALARM';

/**
 * Android 12 predates USE_EXACT_ALARM and needs this permission instead. app.json cannot set `maxSdkVersion`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== PERMISSION,
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      { $: { 'android:name': PERMISSION, 'android:maxSdkVersion': '32' } },
    ];
    return modConfig;
  });
