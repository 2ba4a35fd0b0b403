const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const unionBy = require('lodash/unionBy.js');

// The library's README also lists Bluetooth permissions and the connectedDevice service type. Its
// code calls no Bluetooth API, and that type would require a runtime grant of one of them.
const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.WAKE_LOCK',
];

const MESSAGE_SERVICE = {
  $: {
    'android:name': 'com.wearconnectivity.WearConnectivityTask',
    'android:exported': 'false',
    'android:foregroundServiceType': 'dataSync',
  },
};

/** Declares the service through which react-native-wear-connectivity delivers every message. */
module.exports = function withWearConnectivity(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  return withAndroidManifest(configWithPermissions, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = unionBy([MESSAGE_SERVICE], application.service, '$.android:name');
    return modConfig;
  });
};
