const appConfig = require('../app.config');

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  icon: '../assets/icon.png',
  web: { favicon: '../assets/logo.png' },
};
