import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useExpression } from '@/stores/hooks';

import { useIsParserReady } from '../formula/ParserProvider';
import { useParsed } from '../formula/useFormula';
import { BackHeader } from '../navigation/BackHeader';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { CrossSection, TITLE } from './CrossSection';

const NO_SURFACE = (
  <EmptyState
    icon="layers-outline"
    title="No surface to slice"
    message="Plot z = f(x, y) on the 3D tab, then tap Slice."
  >
    <Button label="Plot a surface" variant="primary" onPress={() => router.dismissTo('/3d')} />
  </EmptyState>
);

export function SliceScreen(): ReactNode {
  const [expression] = useExpression('slice');
  const { tree, compiled } = useParsed(expression.source, expression.kind);
  const isParsed = useIsParserReady();
  const { domain, resolution } = expression.params;
  if (tree && compiled) {
    return <CrossSection tree={tree} formula={compiled} domain={domain} resolution={resolution} />;
  }
  return <Screen isStacked header={<BackHeader title={TITLE} />} plot={isParsed && NO_SURFACE} />;
}
