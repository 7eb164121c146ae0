const withAndroidSourceFiles = require('./withAndroidSourceFiles');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes network access from Android release builds. Debug builds keep it, to reach Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidSourceFiles(config, { 'release/AndroidManifest.xml': RELEASE_MANIFEST });
