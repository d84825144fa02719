import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTLE_MS = 600;

/**
 * Has a phone's screen reader say a message once it stops changing. On the web, the `alert` or
 * `status` role of the element that shows it does the same.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
