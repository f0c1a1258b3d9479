const { version } = require('./package.json');

// Expo reads this file without a compiler, so the theme's two colours are repeated here.
const PAGE = '#0e0e0e';
const ACCENT = '#cafd00';
const APP_ID = 'app.hyroxtraining.mobile';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Hyrox Training',
  slug: 'hyrox-training',
  version,
  scheme: 'hyroxtraining',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE,
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // Lets a timer cue through while a Focus is on.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Lets the app reach a training server that you run on your own network.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: PAGE,
    },
    // A backup would restore one device's outbox and sync position onto another.
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS', // timer cues on a locked phone, and reminders
      'android.permission.SCHEDULE_EXACT_ALARM', // without it those cues come late
      'android.permission.VIBRATE', // the cue at each change of exercise
      'android.permission.WAKE_LOCK', // the player keeps the screen on
    ],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/images/favicon.png',
    themeColor: PAGE,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: PAGE },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-av', { microphonePermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: ACCENT,
        defaultChannel: 'reminders',
        sounds: ['work', 'rest', 'finish'].map((cue) => `./assets/sounds/cue_${cue}.wav`),
      },
    ],
    'expo-web-browser',
    ['./plugins/withStorageLimit', { megabytes: 256 }],
  ],
};
