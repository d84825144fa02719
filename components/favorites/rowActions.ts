import type { IconName } from '../ui/Icon';
import { colors } from '../ui/theme';

/** What a favorite's sheet is showing. */
export type Step = 'menu' | 'rename' | 'delete';

/** What both a swipe and the row's menu offer. */
export const ROW_ACTIONS: { label: string; icon: IconName; color: string; leadsTo: Step }[] = [
  { label: 'Rename', icon: 'pencil-outline', color: colors.cyan, leadsTo: 'rename' },
  { label: 'Delete', icon: 'trash-can-outline', color: colors.red, leadsTo: 'delete' },
];
