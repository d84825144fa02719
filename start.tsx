import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { AppRoot } from '@/components/navigation/AppRoot';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createStores } from '@/stores/createStores';

const routes = require.context('./app');

/** Runs the app on the given storage, inside `Frame` if the entry has one. */
export function start(
  storage: KeyValueStorage,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  const stores = createStores(storage);
  registerRootComponent(() => (
    <AppRoot stores={stores}>
      <Frame>
        <ExpoRoot context={routes} />
      </Frame>
    </AppRoot>
  ));
}
