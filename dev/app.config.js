const appConfig = require('../app.config');

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  icon: undefined,
  android: { package: appConfig.android.package },
  plugins: [],
};
