const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require('expo/config-plugins');
const unionBy = require('lodash/unionBy.js');

const WATCH_FEATURE = { $: { 'android:name': 'android.hardware.type.watch' } };

function withWatchManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-feature'] = unionBy([WATCH_FEATURE], manifest['uses-feature'], '$.android:name');
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return modConfig;
  });
}

function withSwipeToDismiss(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:windowSwipeToDismiss',
      value: 'true',
    });
    return modConfig;
  });
}

/** Makes the Android project a Wear OS app that requires the phone app. */
module.exports = function withWearOsApp(config) {
  return withSwipeToDismiss(withWatchManifest(config));
};
