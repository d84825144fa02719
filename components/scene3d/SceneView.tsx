import { memo, type ReactNode, useMemo } from 'react';

import { BOX_AXES, wallGrid } from '@/services/geometry/space/box';
import { lensOf } from '@/services/geometry/space/camera';
import type { Box, Triple } from '@/services/geometry/space/types';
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

/** `sides` holds, for each axis, the box coordinate of its wall: −1 or 1. */
function createWallLayer(box: Box, sides: Triple): LinesLayer {
  const lines = BOX_AXES.flatMap((axis) => wallGrid(box, axis, sides[axis]));
  return { type: 'lines', lines, color: colors.line, width: 1 };
}

/** The layers in their numbered box, as one camera sees them. Only the far walls carry a grid. */
export const SceneView = memo(function SceneView({ box, layers, camera, size }: Props): ReactNode {
  const lens = useMemo(() => lensOf(camera, box.extent, size), [camera, box, size]);
  const [farX, farY, farZ] = lens.eye.map((coordinate) => (coordinate < 0 ? 1 : -1));
  const walls = useMemo(() => createWallLayer(box, [farX, farY, farZ]), [box, farX, farY, farZ]);
  return (
    <>
      <GlCanvas shot={{ layers: [walls, ...layers], extent: box.extent, lens, size }} />
      <AxisLabels box={box} lens={lens} size={size} />
    </>
  );
});
