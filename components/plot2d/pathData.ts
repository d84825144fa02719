import type { Frame, Point, Polyline } from '@/services/geometry/types';
import { pixelOf } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';

const FARTHEST_PIXEL = 1e7;
/** In pixels. Tracing gives a point in every cell, and drawing them all costs more than tracing. */
const UNSEEN_BEND = 0.2;

function coordinate(pixels: number): number {
  return Math.round(100 * clamp(pixels, -FARTHEST_PIXEL, FARTHEST_PIXEL)) / 100;
}

/** The index of the last point to which a line runs straight on from the point at `start`. */
function endOfStraight(line: Polyline, start: number, pixel: Point): number {
  const headingX = (line[start + 2] - line[start]) / pixel.x;
  const headingY = (line[start + 3] - line[start + 1]) / pixel.y;
  let reached = headingX * headingX + headingY * headingY;
  const leeway = UNSEEN_BEND * Math.sqrt(reached);
  let end = start + 2;
  for (; end + 2 < line.length; end += 2) {
    const x = (line[end + 2] - line[start]) / pixel.x;
    const y = (line[end + 3] - line[start + 1]) / pixel.y;
    const ahead = x * headingX + y * headingY;
    if (!(ahead >= reached && Math.abs(x * headingY - y * headingX) < leeway)) break;
    reached = ahead;
  }
  return end;
}

/** SVG path data in absolute M and L commands. A lone point is a segment of no length. */
export function pathData(polylines: Polyline[], frame: Frame): string {
  const { xMin, yMax } = frame.bounds;
  const pixel = pixelOf(frame);
  const commands: string[] = [];
  for (const line of polylines) {
    for (let i = 0; i < line.length; i = endOfStraight(line, i, pixel)) {
      const x = coordinate((line[i] - xMin) / pixel.x);
      const y = coordinate((yMax - line[i + 1]) / pixel.y);
      commands.push(`${i === 0 ? 'M' : 'L'}${x} ${y}`);
      if (line.length === 2) commands.push(`L${x} ${y}`);
    }
  }
  return commands.join('');
}
