const { withEntitlementsPlist } = require('expo/config-plugins');

const ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';

/**
 * Adds the entitlement only when `TERMLARK_STORE_BUILD` is `1`, because a free signing team cannot sign it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    if (process.env.TERMLARK_STORE_BUILD === '1') modConfig.modResults[ENTITLEMENT] = true;
    else delete modConfig.modResults[ENTITLEMENT];
    return modConfig;
  });
