const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * In a right-to-left system language, React Native on Android swaps `left` and `right` even for an
 * English app, which would draw a teammate in the east on the radar's west side.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
