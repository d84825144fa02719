import { useSegments } from 'expo-router';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from './useLayout';

/** Margins that keep a screen inside the safe area. The tab bar handles the inset of its own edge. */
export function useScreenMargins(): ViewStyle {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const [group] = useSegments();
  const margins = { marginTop: top, marginLeft: left, marginRight: right, marginBottom: bottom };
  if (group !== '(tabs)') return margins;
  return isWide ? { ...margins, marginLeft: 0 } : { ...margins, marginBottom: 0 };
}
