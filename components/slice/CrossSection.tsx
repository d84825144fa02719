import { memo, type ReactNode, useMemo } from 'react';

import type { CompiledFormula } from '@/services/formula/evaluation/compile';
import { readNumber } from '@/services/formula/readNumber';
import type { Tree } from '@/services/formula/tree';
import type { Bounds } from '@/services/geometry/types';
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
  domain: Bounds;
  resolution: number;
}

export const TITLE = 'Cross Section';

function SaveSection(): ReactNode {
  const [expression] = useExpression('slice');
  const { plane } = expression.params;
  const needs =
    readNumber(plane.typed).value === null ? 'Correct the underlined value first' : null;
  return <SaveButton plot={{ expression, compareWith: null }} needs={needs} />;
}

/** Builds the surface. Its parts each follow the plane, so that sliding renders nothing else. */
export const CrossSection = memo(function CrossSection(props: Props): ReactNode {
  const { tree, formula, domain, resolution } = props;
  const isCramped = useIsCramped();
  const surfaces = useMemo(() => [{ formula }], [formula]);
  const { box, layers } = useFullSurfaces(surfaces, domain, resolution);
  return (
    <Screen
      isStacked={!isCramped}
      header={
        <BackHeader title={TITLE}>
          <SaveSection />
        </BackHeader>
      }
      plot={<SectionViews tree={tree} formula={formula} box={box} surface={layers[0]} />}
      below={<PlaneControls box={box} />}
    />
  );
});
