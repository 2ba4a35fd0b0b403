const { expo } = require('../app.json');

/** The paths in app.json are relative to the repository root. */
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(expo), rebasePath),
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/icon.png' },
};
