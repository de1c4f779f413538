const palettes = require('./constants/palettes.json');
const strings = require('./locales/ar.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.aasal';
/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1;
/** The splash screen and the window behind the first frame, dark in both themes. */
const LAUNCH_COLOR = palettes.light.brandDeep;

const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION', // A position fix for prayer times, and the true heading.
  'android.permission.ACCESS_FINE_LOCATION', // GPS, which needs no network and is exact enough near the Kaaba.
  'android.permission.POST_NOTIFICATIONS', // Reminders and prayer alerts.
  'android.permission.RECEIVE_BOOT_COMPLETED', // Schedules them again after a restart.
  'android.permission.SCHEDULE_EXACT_ALARM', // Without it, Android 12 and later deliver them late.
  'android.permission.VIBRATE', // Haptics and notifications.
];

const BLOCKED_PERMISSIONS = [
  // From the Expo template and expo-file-system.
  'android.permission.INTERNET', // No feature uses the network. withDebugInternet restores it for Metro.
  'android.permission.SYSTEM_ALERT_WINDOW', // Only developer tools draw over other apps.
  'android.permission.READ_EXTERNAL_STORAGE', // A backup is read through the system's file picker.
  'android.permission.WRITE_EXTERNAL_STORAGE', // A backup is written through the share sheet.
  // From expo-sensors and expo-location.
  'android.permission.ACTIVITY_RECOGNITION', // The pedometer is not used.
  'android.permission.ACCESS_BACKGROUND_LOCATION', // The position is read only while the app is open.
  // From Firebase Messaging, which expo-notifications links. All notifications are local.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // From Play Install Referrer, which expo-application links. Installs are not attributed.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // From ShortcutBadger, which expo-notifications links. The launcher icon never shows a count.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
  name: strings.app.name,
  slug: 'aasal',
  scheme: 'aasal',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: LAUNCH_COLOR,
  primaryColor: palettes.light.brand,
  icon: './assets/images/icon.png',
  // The expo-localization plugin reads these, and so does Expo Go.
  extra: { supportsRTL: true, forcesRTL: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // Without it, an iPad rotates to every orientation.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    // Lets a prayer alert through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ar',
      RCTAsyncStorageExcludeFromBackup: true,
      // "portrait" also allows upside down, in which the qibla needle would be reversed.
      'UISupportedInterfaceOrientations~ipad': ['UIInterfaceOrientationPortrait'],
    },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: ALLOWED_PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: palettes.light.brand,
    },
  },
  web: { lang: 'ar', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    // Mods run in reverse order, so this one sees the entitlement that expo-notifications adds.
    './plugins/withoutRemotePush',
    './plugins/withoutDataExtraction',
    './plugins/withDebugInternet',
    ['expo-localization', { supportedLocales: { ios: ['ar'] } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: strings.permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The compass raises no prompt, but the App Store rejects a binary that links Core Motion without this text.
        motionUsagePermission: strings.permissions.motion,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: palettes.light.brand }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: LAUNCH_COLOR },
    ],
    ['expo-status-bar', { style: 'light' }],
  ],
};
