import { memo, type ReactNode, useMemo } from 'react';

import type { CompiledFormula } from '@/services/formula/evaluation/compile';
import type { Bounds } from '@/services/geometry/types';
import { useViewSetting } from '@/stores/hooks';

import { Scene3D } from '../scene3d/Scene3D';
import { useSurfaces } from '../scene3d/useSurfaces';
import { PlotNotice } from '../ui/PlotNotice';
import { surfaceNotice } from './surfaceNotice';

interface Props {
  description: string;
  formula: CompiledFormula | null;
  domain: Bounds;
  resolution: number;
  onDomainChange(domain: Bounds): void;
}

export const SurfacePlot = memo(function SurfacePlot(props: Props): ReactNode {
  const { description, formula, domain, resolution, onDomainChange } = props;
  const [camera, setCamera] = useViewSetting('camera');
  const surfaces = useMemo(() => (formula ? [{ formula }] : []), [formula]);
  const { box, layers, heights, samples } = useSurfaces(surfaces, domain, resolution);
  const notice = formula && surfaceNotice(samples[0], heights, onDomainChange);
  return (
    <>
      <Scene3D
        description={description}
        box={box}
        layers={layers}
        camera={camera}
        onCameraChange={setCamera}
      />
      {notice && <PlotNotice {...notice} />}
    </>
  );
});
