import { useContext } from 'react';

import { useIsTyping } from '@/stores/hooks';

import { KeyboardHostContext } from '../formula/keyboard/FormulaKeyboard';
import { useLayout } from './useLayout';

/** Whether the formula keyboard is open on a phone, where only the field, plot and result fit. */
export function useIsCramped(): boolean {
  const { isLarge } = useLayout();
  // Scoped to hostId: iOS dismisses a sheet's Modal when an ancestor gets `display: 'none'`.
  const hostId = useContext(KeyboardHostContext);
  return useIsTyping(hostId) && !isLarge;
}
