import { useSegments } from 'expo-router';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from './useLayout';

/** The safe area that a screen must keep clear itself, since the tab bar covers one edge. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const [group] = useSegments();
  if (group !== '(tabs)') return insets;
  return isWide ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}
