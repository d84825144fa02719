import type { ReactNode } from 'react';

import type { ComparableExpression } from '@/services/expression/plots';
import { type Tool, toolPlot } from '@/services/expression/tools';
import { useStores, useToast } from '@/stores/hooks';

import { ActionButton } from '../ui/ActionBar';
import type { IconName } from '../ui/Icon';
import { useOpenPlot } from './useOpenPlot';

interface Props {
  tool: Tool;
  expression: ComparableExpression;
  /** What the user must do before the tool can open, if anything. */
  needs: string | null;
}

const FACES: Record<Tool, { label: string; icon: IconName }> = {
  slice: { label: 'Slice', icon: 'layers-outline' },
  revolve: { label: 'Revolve', icon: 'rotate-360' },
  compare: { label: 'Compare', icon: 'set-none' },
};

/** Opens one of the pushed screens on a tab's formula. */
export function ToolButton({ tool, expression, needs }: Props): ReactNode {
  const { workspace } = useStores();
  const toast = useToast();
  const openPlot = useOpenPlot();

  function open(): void {
    if (needs) return toast({ message: needs });
    openPlot(toolPlot(tool, expression, workspace.getState().data));
  }

  return <ActionButton {...FACES[tool]} onPress={open} />;
}
