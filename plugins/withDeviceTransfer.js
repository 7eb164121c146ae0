const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidSourceFiles = require('./withAndroidSourceFiles');

// Excluding `root` does not exclude the other domains.
const EXCLUDE_ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref']
  .flatMap((domain) => [domain, `device_${domain}`])
  .concat('external')
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('\n');

// The app recognises a transferred store by the absence of this file.
const EXCLUDE_INSTALLATION_ID = '<exclude domain="file" path="installation-id"/>';

// `database` holds the store, and `file` holds the last good copy and the photos.
const RULE_FILES = {
  // Android 12 and later.
  'main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
<cloud-backup>
${EXCLUDE_ALL_DOMAINS}
</cloud-backup>
<device-transfer>
<include domain="database" path="."/>
<include domain="file" path="."/>
${EXCLUDE_INSTALLATION_ID}
</device-transfer>
</data-extraction-rules>
`,
  // Android 9 to 11.
  'main/res/xml-v28/backup_rules.xml': `<full-backup-content>
<include domain="database" path="." requireFlags="deviceToDeviceTransfer"/>
<include domain="file" path="." requireFlags="deviceToDeviceTransfer"/>
${EXCLUDE_INSTALLATION_ID}
</full-backup-content>
`,
  // Earlier versions lack `requireFlags`, so they cannot allow a transfer without allowing the cloud.
  'main/res/xml/backup_rules.xml': `<full-backup-content>
${EXCLUDE_ALL_DOMAINS}
</full-backup-content>
`,
};

/**
 * Allows Android's device-to-device transfer, and excludes all data from cloud backups.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withAndroidSourceFiles(config, RULE_FILES), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    return modConfig;
  });
