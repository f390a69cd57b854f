const appConfig = require('../app.config');

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  // Only the native build, which starts from the repository root, uses these files.
  locales: undefined,
  icon: '../assets/icon.png',
  web: { favicon: '../assets/logo.png' },
};
