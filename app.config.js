import { assertReadyForRelease, isReleaseBuild } from './scripts/release.js';
import { soundPaths } from './scripts/sounds.js';
import { BRAND } from './src/theme/brand.js';

const APP_ID = process.env.APP_ID || 'org.islamicprayerlibrary.app';
const MOTION_REASON = 'The motion sensors turn the qibla compass.';

const icon = (name) => `./generated/icons/${name}.png`;

if (isReleaseBuild(process.argv)) assertReadyForRelease();

export default {
  name: 'Islamic Prayer Library',
  slug: 'islamic-prayer-library',
  scheme: 'prayerlibrary',
  icon: icon('icon'),
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDisplayName: 'Prayer Library' },
    // Lets the azan through a Focus, such as Sleep.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: icon('adaptive'),
      monochromeImage: icon('monochrome'),
      backgroundColor: BRAND.green,
    },
    permissions: [
      // Without these two, Android may sound the azan up to an hour late.
      'USE_EXACT_ALARM',
      'SCHEDULE_EXACT_ALARM',
      // Without this, expo-sensors reports five times a second and the compass stutters.
      'HIGH_SAMPLING_RATE_SENSORS',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: icon('favicon') },
  plugins: [
    // Listed first so that it runs last, after the plugins whose additions it removes.
    './scripts/privacyPlugin.cjs',
    [
      'expo-splash-screen',
      {
        image: icon('splash'),
        imageWidth: 160,
        backgroundColor: BRAND.green,
        dark: { image: icon('splash'), backgroundColor: BRAND.ink },
      },
    ],
    ['expo-notifications', { icon: icon('notification'), color: BRAND.green }],
    ['./scripts/soundsPlugin.cjs', { android: soundPaths('full'), ios: soundPaths('clip') }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sets the prayer times and the qibla. It never leaves this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_REASON,
      },
    ],
    // The app mirrors by its own language. A phone set to Urdu or Arabic would swap the sides again.
    ['expo-localization', { supportsRTL: false }],
    ['expo-sensors', { motionPermission: MOTION_REASON }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};
