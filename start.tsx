import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppRoot } from '@/components/navigation/AppRoot';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createStores } from '@/stores/createStores';

const routes = require.context('./app');

export function start(storage: KeyValueStorage): void {
  void SplashScreen.preventAutoHideAsync();
  const stores = createStores(storage);
  registerRootComponent(() => (
    <AppRoot stores={stores}>
      <ExpoRoot context={routes} />
    </AppRoot>
  ));
}
