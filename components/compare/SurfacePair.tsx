import { memo, type ReactNode, useMemo } from 'react';

import type { Bounds, Camera } from '@/services/geometry/types';

import { noticeAbout } from '../curve/curveNotice';
import { Scene3D } from '../scene3d/Scene3D';
import { type Surface, useSurfaces } from '../scene3d/useSurfaces';
import { surfaceNotice } from '../surface/surfaceNotice';
import { PlotNotice } from '../ui/PlotNotice';
import { describeSides, type Side, type Sides } from './useSide';

interface Props {
  sides: Sides;
  domain: Bounds;
  resolution: number;
  camera: Camera;
  onCameraChange(camera: Camera): void;
  onDomainChange(domain: Bounds): void;
}

const OPACITIES = { A: 1, B: 0.55 };

function surfacesOf(side: Side): (Surface & { side: Side })[] {
  const formula = side.formula.compiled;
  return formula ? [{ side, formula, tint: side.color, opacity: OPACITIES[side.name] }] : [];
}

/** Two surfaces on one z scale, which holds still while either is hidden. */
export const SurfacePair = memo(function SurfacePair(props: Props): ReactNode {
  const { sides, domain, resolution, onDomainChange, ...view } = props;
  const surfaces = useMemo(() => sides.flatMap(surfacesOf), [sides]);
  const { box, layers, heights, samples } = useSurfaces(surfaces, domain, resolution);
  const shown = useMemo(
    () => layers.filter((_, index) => surfaces[index].side.isShown),
    [layers, surfaces],
  );
  const [undefinedPart] = surfaces.flatMap(({ side }, index) => {
    const own = surfaceNotice(samples[index], { ...heights, clipped: [] }, onDomainChange);
    return own && side.isShown ? noticeAbout(side.name, own) : [];
  });
  const firstShown = samples.find((_, index) => surfaces[index].side.isShown);
  const notice =
    undefinedPart ?? (firstShown && surfaceNotice(firstShown, heights, onDomainChange));
  return (
    <>
      <Scene3D description={describeSides(sides)} box={box} layers={shown} {...view} />
      {notice && <PlotNotice {...notice} />}
    </>
  );
});
