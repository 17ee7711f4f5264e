const { join, relative } = require('node:path');
const { version } = require('./package.json');

const SIGN_BLUE = '#0050C8';
const WHY_LOCATION =
  'During a shift, this keeps the safety watch running while the screen is locked. Your position is never recorded.';
const WHY_MOTION = 'During a shift, Ronde calls for help if you stop moving.';
const appId = process.env.APP_ID ?? 'com.example.ronde';

/**
 * `dev/` builds from this config too, so files are named from the project that is being built.
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = ({ projectRoot }) => {
  const file = (path) => `./${relative(projectRoot, join(__dirname, path))}`;
  return {
    name: 'Ronde',
    slug: 'ronde',
    scheme: 'ronde',
    version,
    platforms: ['android', 'ios', 'web'],
    userInterfaceStyle: 'automatic',
    icon: file('assets/icon.png'),
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      // For the alarm. expo-audio's own switch would also declare a media service on Android.
      infoPlist: { UIBackgroundModes: ['audio'] },
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: appId,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      // A restored backup would hold an outbox without the session that can send it.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: file('assets/mark.png'),
        monochromeImage: file('assets/mark.png'),
        backgroundColor: SIGN_BLUE,
      },
      // Libraries ask for these on behalf of features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    locales: { fr: file('assets/permissions.fr.json') },
    web: { output: 'single', favicon: file('assets/favicon.png') },
    plugins: [
      [
        'expo-notifications',
        {
          icon: file('assets/notification-icon.png'),
          color: SIGN_BLUE,
          sounds: [file('assets/alarm.wav')],
        },
      ],
      '@ronde/mobile/plugins/with-background-service.cjs',
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-location',
        {
          isIosBackgroundLocationEnabled: true,
          locationWhenInUsePermission: WHY_LOCATION,
          locationAlwaysAndWhenInUsePermission: WHY_LOCATION,
          locationAlwaysPermission: false,
          motionUsagePermission: WHY_MOTION,
        },
      ],
      ['expo-sensors', { motionPermission: WHY_MOTION }],
      ['expo-router', { sitemap: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: file('assets/mark.png'), imageWidth: 240, backgroundColor: SIGN_BLUE },
      ],
      [
        'react-native-nfc-manager',
        {
          nfcPermission: 'Ronde reads the sticker of each room that you clean.',
          // Only UIDs are read, and the App Store has turned down builds that ask for NDEF.
          includeNdefEntitlement: false,
        },
      ],
      ['react-native-localize', { locales: ['en', 'fr'] }],
    ],
    // Set for the web export alone, since it would reach the phones' bundles too.
    experiments: { baseUrl: process.env.WEB_BASE_PATH },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
};
