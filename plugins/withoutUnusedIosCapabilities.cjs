const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');
const without = require('lodash/without.js');

// expo-notifications adds this entitlement, but every notification of this app is local.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

// expo-task-manager adds this mode, but the location task needs only the "location" mode.
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = without(infoPlist.UIBackgroundModes, 'fetch');
    return modConfig;
  });
}

/** Mods run in reverse order, so this plugin must be the first in app.json. */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withoutBackgroundFetch(withoutPushEntitlement(config));
};
