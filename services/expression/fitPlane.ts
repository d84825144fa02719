import { axisAcross, notchesOf } from '../geometry/section/planes';
import type { Box } from '../geometry/space/types';
import { tickLabel } from '../geometry/ticks';
import type { Plane } from './plots';

/** Returns `plane` if it passes through `box`, or else the parallel plane through its middle. */
export function fitPlaneToBox(plane: Plane, box: Box): Plane {
  const { min, max, middle } = notchesOf(axisAcross(box, plane.type));
  const isInside = plane.c > min && plane.c < max;
  return isInside ? plane : { ...plane, c: middle, typed: tickLabel(middle) };
}
