import { memo, type ReactNode, useMemo, useState } from 'react';

import { cornersOf, isInBox, linesOn } from '@/services/geometry/section/planes';
import type { Section } from '@/services/geometry/section/traceSection';
import { isSpeck } from '@/services/geometry/space/lines';
import type { Polyline } from '@/services/geometry/types';
import { useViewSetting } from '@/stores/hooks';

import type { Layer, SurfaceLayer } from '../scene3d/layers';
import { Scene3D } from '../scene3d/Scene3D';
import { colors } from '../ui/theme';
import { useLayout } from '../ui/useLayout';

interface Props {
  description: string;
  section: Section;
  surface: SurfaceLayer;
  polylines: Polyline[];
}

/** Among more pieces than this, a speck is part of a texture and no point of its own. */
const MOST_DOTS = 200;

function cutLayers({ box, plane }: Section, polylines: Polyline[], inkScale: number): Layer[] {
  if (!isInBox(box, plane)) return [];
  const color = colors.lime;
  const corners = cornersOf(box, plane);
  const edges = corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]]);
  const curve = linesOn(box, plane, polylines);
  const dots = curve.length > MOST_DOTS ? [] : curve.filter(isSpeck).map(([point]) => [point]);
  return [
    { type: 'sheet', corners: [0, 1, 2, 0, 2, 3].map((i) => corners[i]), color, opacity: 0.14 },
    { type: 'lines', lines: edges, color, width: 0.7 * inkScale },
    { type: 'lines', lines: curve, color, width: 2.5 * inkScale, glows: true },
    { type: 'lines', lines: dots, color, width: 7 * inkScale, glows: true },
  ];
}

/** The surface with the plane and the section on it. It starts from the 3D tab's angle, and leaves that alone. */
export const SectionScene = memo(function SectionScene(props: Props): ReactNode {
  const { description, section, surface, polylines } = props;
  const { inkScale } = useLayout();
  const [tabCamera] = useViewSetting('camera');
  const [camera, setCamera] = useState({ ...tabCamera, zoom: 1 });
  const layers = useMemo(
    () => [surface, ...cutLayers(section, polylines, inkScale)],
    [surface, section, polylines, inkScale],
  );
  return (
    <Scene3D
      description={description}
      box={section.box}
      layers={layers}
      camera={camera}
      onCameraChange={setCamera}
    />
  );
});
