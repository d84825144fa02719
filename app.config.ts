import type { ExpoConfig } from 'expo/config';

const BACKGROUND = '#070912';

const ANDROID_DEFAULT_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

// A development build loads its code from Metro over the network.
const neededPermissions = process.env.APP_VARIANT === 'development' ? ['INTERNET'] : [];

const config: ExpoConfig = {
  name: 'Sinelight',
  description: 'Offline graphs of surfaces, curves, complex numbers and probability.',
  slug: 'sinelight',
  scheme: 'sinelight',
  version: '1.0.0',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  ios: {
    bundleIdentifier: 'app.sinelight',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.sinelight',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND,
    },
    blockedPermissions: ANDROID_DEFAULT_PERMISSIONS.filter(
      (name) => !neededPermissions.includes(name),
    ).map((name) => `android.permission.${name}`),
  },
  experiments: { reactCompiler: true },
  web: { output: 'single', themeColor: BACKGROUND },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BACKGROUND },
    ],
  ],
};

export default config;
