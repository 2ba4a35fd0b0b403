const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** The template's theme follows dark mode, which would put a dark window behind light screens. */
module.exports = function withLightAndroidTheme(config) {
  return withAndroidStyles(config, (modConfig) => {
    const { getAppThemeGroup, getStyleParent } = AndroidConfig.Styles;
    const appTheme = getStyleParent(modConfig.modResults, getAppThemeGroup());
    appTheme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return modConfig;
  });
};
