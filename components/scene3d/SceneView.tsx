import { memo, type ReactNode, useMemo } from 'react';

import { BOX_AXES, wallGrid } from '@/services/geometry/space/box';
import { lensOf } from '@/services/geometry/space/camera';
import type { Box } from '@/services/geometry/space/types';
import type { Camera, Size } from '@/services/geometry/types';

import { colors } from '../ui/theme';
import { AxisLabels } from './AxisLabels';
import { GlCanvas } from './GlCanvas';
import type { Layer, LinesLayer } from './layers';

interface Props {
  box: Box;
  layers: Layer[];
  camera: Camera;
  size: Size;
}

function wallsOf(box: Box): (LinesLayer & { axis: number; side: number })[] {
  const style = { type: 'lines', color: colors.line, width: 1 } as const;
  return BOX_AXES.flatMap((axis) =>
    [-1, 1].map((side) => ({ ...style, axis, side, lines: wallGrid(box, axis, side) })),
  );
}

/** The layers in their numbered box, as one camera sees them. Only the far walls carry a grid. */
export const SceneView = memo(function SceneView({ box, layers, camera, size }: Props): ReactNode {
  const walls = useMemo(() => wallsOf(box), [box]);
  const lens = useMemo(() => lensOf(camera, box.extent, size), [camera, box, size]);
  const nearWalls = walls.filter(({ axis, side }) => side * lens.eye[axis] > 0);
  return (
    <>
      <GlCanvas
        shot={{ layers: [...walls, ...layers], hidden: nearWalls, extent: box.extent, lens, size }}
      />
      <AxisLabels box={box} lens={lens} size={size} />
    </>
  );
});
