import type { Box } from '../space/types';
import type { Camera, Range } from '../types';
import { radiiOf, type Revolution } from './revolution';

/** Faces the xy-plane from a little above and to the right, so that the curve reads as it does in 2D. */
export const SOLID_CAMERA: Camera = { yaw: Math.PI / 2 + 0.32, pitch: 0.36, zoom: 1 };

/** A solid more slender or flatter than this is a needle or a wafer, and is stretched. */
const LEAST_TRUE_SHARE = 1 / 8;
const STRETCHED_SHARE = 0.5;
/** An axis needs this share of the longest to carry its numbers. */
const LEAST_EXTENT = 0.36;

/** One axis of the box: the values that it covers, and how long it is drawn. */
function sideFor({ min, max }: Range, longest: number): { range: Range; extent: number } {
  const share = (max - min) / longest;
  const isStretched = share > 0 && share < LEAST_TRUE_SHARE;
  if (isStretched) return { range: { min, max }, extent: STRETCHED_SHARE };
  const extent = Math.max(share, LEAST_EXTENT);
  const room = ((extent - share) * longest) / 2;
  return { range: { min: min - room, max: max + room }, extent };
}

/** The box of a solid. Its axes are z, x and y, which stands y upright and keeps them right-handed. */
export function solidBox({ axis, interval }: Omit<Revolution, 'curve'>, heights: Range): Box {
  const length = axis === 'x' ? interval : heights;
  const radius = radiiOf(axis === 'x' ? heights : interval).max;
  const longest = Math.max(length.max - length.min, 2 * radius);
  const along = sideFor(length, longest);
  const around = sideFor({ min: -radius, max: radius }, longest);
  const [x, y] = axis === 'x' ? [along, around] : [around, along];
  return {
    axes: [
      { name: 'z', ...around.range },
      { name: 'x', ...x.range },
      { name: 'y', ...y.range },
    ],
    extent: [around.extent, x.extent, y.extent],
  };
}

const UNIT: Range = { min: -1, max: 1 };

export const EMPTY_BOX = solidBox({ axis: 'x', interval: UNIT }, UNIT);
