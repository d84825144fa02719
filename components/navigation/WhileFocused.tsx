import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/**
 * Mounts a screen only while it is in front, so that hidden plots do no work and one GL view lives
 * at a time. Whatever the user entered is in the stores.
 */
export function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}
