import { pairs } from 'd3-array';

import { clamp } from '../../numbers/clamp';
import { evenSteps } from '../lattice';
import { polylineOf } from '../polylines';
import { toBox } from '../space/box';
import type { Box, Mesh, SpaceLine, Triple } from '../space/types';
import type { HeightRange } from '../surface/heightRange';
import type { Point, Polyline, Range, Viewport } from '../types';
import { boundsAbout, centreOf, spansOf } from '../viewport';
import { heightsOf } from './heights';
import { lathe } from './lathe';
import { type Outline, piecesOf, regionOutlines, skinOutlines } from './outlines';
import { interiorOf, type Revolution } from './revolution';
import { solidBox } from './solidBox';

/** The region that is turned, in the xy-plane. */
export interface FlatRegion {
  /** Holds the region and the axis. */
  viewport: Viewport;
  curve: Polyline[];
  outlines: Polyline[];
}

/** The picture of a solid of revolution, in box coordinates. */
export interface Solid {
  box: Box;
  heights: HeightRange;
  mesh: Mesh;
  rims: SpaceLine[];
  curve: SpaceLine[];
  axisLine: SpaceLine;
  /** Three corners for each triangle of the region that is turned. */
  region: Triple[];
  /** Lines across the region: the radii of discs, or the heights of shells. */
  strips: SpaceLine[];
  flat: FlatRegion;
}

/** The axis runs a little beyond the box, by this share of the box's longest side. */
const AXIS_OVERHANG = 0.2;
const STRIPS = 16;
const STRIP_MARGIN = 1e-4;
const FLAT_ROOM = 1.3;
/** A flat region more slender than this is stretched to fill its view. */
const MOST_SLENDER = 4;

/** Triangles between an outline and the x-axis. */
function trianglesUnder(outline: Outline): Point[] {
  return pairs(outline)
    .filter(([from, to]) => from.x !== to.x && (from.y !== 0 || to.y !== 0))
    .flatMap(([from, to]) => {
      const foot = { x: from.x, y: 0 };
      return [foot, from, to, foot, to, { x: to.x, y: 0 }];
    });
}

function stripsOf({ curve, interval }: Revolution, heights: Range): Point[][] {
  const { min, max } = interiorOf(interval, STRIP_MARGIN);
  return Array.from(evenSteps(min, max, STRIPS))
    .map((x) => ({ x, y: clamp(curve.valueAt(x), heights.min, heights.max) }))
    .filter(({ y }) => Math.abs(y) > 0)
    .map((top) => [{ x: top.x, y: 0 }, top]);
}

function viewportOf({ axis, interval }: Revolution, heights: Range): Viewport {
  const xs = axis === 'y' ? [interval.min, interval.max, 0] : [interval.min, interval.max];
  const bounds = {
    xMin: Math.min(...xs),
    xMax: Math.max(...xs),
    yMin: heights.min,
    yMax: heights.max,
  };
  const { x, y } = spansOf(bounds);
  const spans = { x: FLAT_ROOM * x, y: FLAT_ROOM * (y || x) };
  const slenderness = Math.max(spans.x / spans.y, spans.y / spans.x);
  return { ...boundsAbout(centreOf(bounds), spans), equalScales: slenderness <= MOST_SLENDER };
}

export function shapeSolid(revolution: Revolution): Solid {
  const { axis, interval } = revolution;
  const heights = heightsOf(revolution);
  const box = solidBox(revolution, heights);
  const curve = piecesOf(revolution.curve, interval, heights);
  const outlines = regionOutlines(revolution, heights);
  const inBox = ({ x, y }: Point): Triple => toBox(box, [0, x, y]);
  const reach = 1 + AXIS_OVERHANG / box.extent[axis === 'x' ? 1 : 2];
  return {
    box,
    heights,
    ...lathe(skinOutlines(revolution, heights), axis, box),
    curve: curve.map((piece) => piece.map(inBox)),
    axisLine: [-reach, reach].map((end) => (axis === 'x' ? [0, end, 0] : [0, 0, end])),
    region: outlines.flatMap(trianglesUnder).map(inBox),
    strips: stripsOf(revolution, heights).map((strip) => strip.map(inBox)),
    flat: {
      viewport: viewportOf(revolution, heights),
      curve: curve.map(polylineOf),
      outlines: outlines.map(polylineOf),
    },
  };
}
