import { describeExpression } from '@/services/expression/describe';
import type { Expression } from '@/services/expression/expression';
import type { Toast } from '@/stores/toastStore';

/** Names `replaced`, because the toast stays visible after the user leaves its screen. */
export function createReplacedToast(replaced: Expression, undo: () => void): Omit<Toast, 'id'> {
  return {
    message: `Replaced ${describeExpression(replaced)}`,
    action: { label: 'Undo', run: undo },
  };
}
