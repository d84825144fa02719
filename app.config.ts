import type { ExpoConfig } from 'expo/config';

const BACKGROUND = '#070912';

const config: ExpoConfig = {
  name: 'Sinelight',
  slug: 'sinelight',
  scheme: 'sinelight',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  ios: { bundleIdentifier: 'app.sinelight', supportsTablet: true },
  android: { package: 'app.sinelight' },
  web: { output: 'single', themeColor: BACKGROUND },
  plugins: ['expo-router'],
};

export default config;
