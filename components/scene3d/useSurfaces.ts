import { useMemo } from 'react';

import type { CompiledFormula } from '@/services/formula/evaluation/compile';
import { FULL_DETAIL } from '@/services/geometry/detail';
import { MIN_RESOLUTION } from '@/services/geometry/limits';
import { boxOver } from '@/services/geometry/space/box';
import type { Box } from '@/services/geometry/space/types';
import { type HeightRange, heightRangeOf } from '@/services/geometry/surface/heightRange';
import { sampleSurface, type SurfaceSamples } from '@/services/geometry/surface/sampleSurface';
import { surfaceMesh } from '@/services/geometry/surface/surfaceMesh';
import type { Bounds } from '@/services/geometry/types';
import { useDetail } from '@/stores/hooks';

import type { SurfaceLayer } from './layers';

export interface Surface extends Pick<SurfaceLayer, 'tint' | 'opacity'> {
  formula: CompiledFormula;
}

export interface SurfaceScene {
  box: Box;
  heights: HeightRange;
  /** One for each surface, as are the layers. */
  samples: SurfaceSamples[];
  layers: SurfaceLayer[];
}

function layersOf(
  surfaces: Surface[],
  samples: SurfaceSamples[],
  heights: HeightRange,
): SurfaceLayer[] {
  return surfaces.map(({ tint, opacity }, index) => ({
    type: 'surface',
    mesh: surfaceMesh(samples[index], heights),
    tint,
    opacity,
  }));
}

/** Surfaces z = f(x, y) in one box with one z scale. `surfaces` must be memoised. */
export function useFullSurfaces(
  surfaces: Surface[],
  domain: Bounds,
  resolution: number,
): SurfaceScene {
  return useMemo(() => {
    const samples = surfaces.map(({ formula }) => sampleSurface(formula, domain, resolution));
    const heights = heightRangeOf(samples);
    return {
      box: boxOver(domain, heights),
      heights,
      samples,
      layers: layersOf(surfaces, samples, heights),
    };
  }, [surfaces, domain, resolution]);
}

/** The same, with coarser meshes while an interaction is running slowly. */
export function useSurfaces(surfaces: Surface[], domain: Bounds, resolution: number): SurfaceScene {
  const detail = useDetail();
  const full = useFullSurfaces(surfaces, domain, resolution);
  return useMemo(() => {
    if (detail === FULL_DETAIL) return full;
    const lowered = Math.max(2 * Math.round((resolution * detail) / 2), MIN_RESOLUTION);
    const samples = surfaces.map(({ formula }) => sampleSurface(formula, domain, lowered));
    return { ...full, layers: layersOf(surfaces, samples, full.heights) };
  }, [full, surfaces, domain, resolution, detail]);
}
