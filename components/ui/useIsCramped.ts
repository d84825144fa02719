import { useIsTyping } from '@/stores/hooks';

import { useLayout } from './useLayout';

/** Whether the keyboard is up on a phone, so that all but the field, plot and result must give way. */
export function useIsCramped(): boolean {
  const { isLarge } = useLayout();
  return useIsTyping() && !isLarge;
}
