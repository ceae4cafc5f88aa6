/** The app's own configuration, under another identity so that both fit on one phone. */

const { expo } = require('@kairan/app/app.json');

const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../app/'));

module.exports = {
  ...config,
  name: `${expo.name} Dev`,
  ios: { ...config.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${expo.android.package}.dev` },
};
