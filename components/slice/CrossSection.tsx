import { memo, type ReactNode, useMemo } from 'react';

import { describeGraph } from '@/services/expression/describe';
import type { CompiledFormula } from '@/services/formula/evaluation/compile';
import type { Tree } from '@/services/formula/tree';
import { useExpression } from '@/stores/hooks';

import { SaveButton } from '../favorites/SaveButton';
import { BackHeader } from '../navigation/BackHeader';
import { useFullSurfaces } from '../scene3d/useSurfaces';
import { Screen } from '../ui/Screen';
import { useIsCramped } from '../ui/useIsCramped';
import { PlaneControls } from './PlaneControls';
import { SectionViews } from './SectionViews';

interface Props {
  tree: Tree;
  formula: CompiledFormula;
}

export const TITLE = 'Cross Section';

export const CrossSection = memo(function CrossSection({ tree, formula }: Props): ReactNode {
  const isCramped = useIsCramped();
  const [expression, edit] = useExpression('slice');
  const { domain, resolution, plane } = expression.params;
  const surfaces = useMemo(() => [{ formula }], [formula]);
  const { box, layers } = useFullSurfaces(surfaces, domain, resolution);
  const { type, c } = plane;
  const section = useMemo(
    () => ({ tree, formula, box, plane: { type, c } }),
    [tree, formula, box, type, c],
  );

  return (
    <Screen
      isStacked={!isCramped}
      header={
        <BackHeader title={TITLE}>
          <SaveButton plot={{ expression, compareWith: null }} />
        </BackHeader>
      }
      plot={
        <SectionViews
          description={describeGraph(expression.kind, expression.source)}
          section={section}
          typedC={plane.typed}
          surface={layers[0]}
        />
      }
      below={
        <PlaneControls
          box={box}
          plane={plane}
          onChange={(next) => edit({ params: { plane: next } })}
        />
      }
    />
  );
});
