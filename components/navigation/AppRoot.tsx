import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Stores } from '@/stores/createStores';
import { StoresContext } from '@/stores/hooks';

import { ParserProvider } from '../formula/ParserProvider';
import { FONT_FILES } from '../ui/fontFiles';

interface Props {
  stores: Stores;
  children: ReactNode;
}

/** Holds the splash screen until fonts and storage are read, then provides the stores. */
export function AppRoot({ stores, children }: Props): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasData, setHasData] = useState(false);
  const isReady = hasData && (hasFonts || fontError !== null);

  useEffect(() => {
    void stores.loaded.then(() => setHasData(true));
    // The system may end a background app before a pending write is due.
    const subscription = AppState.addEventListener('change', () => void stores.flush());
    return () => subscription.remove();
  }, [stores]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <StoresContext value={stores}>
      <ParserProvider>{children}</ParserProvider>
    </StoresContext>
  );
}
