const palettes = require('./constants/palettes.json');
const strings = require('./locales/ar.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.aasal';

module.exports = {
  name: 'Aasal',
  slug: 'aasal',
  scheme: 'aasal',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: palettes.light.brandDeep,
  icon: './assets/images/icon.png',
  extra: { supportsRTL: true, forcesRTL: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleDevelopmentRegion: 'ar', CFBundleDisplayName: strings.app.name },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
  },
  web: {
    name: strings.app.name,
    lang: 'ar',
    output: 'single',
  },
};
