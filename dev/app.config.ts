// Expo compiles this file alone, so the TypeScript that it imports needs a loader.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import app from '../app.config';

// Paths start from this folder.
const config: ExpoConfig = {
  ...app,
  name: `${app.name} Sandbox`,
  icon: `../${app.icon}`,
};

export default config;
