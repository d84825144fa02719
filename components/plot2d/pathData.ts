import type { Frame, Polyline } from '@/services/geometry/types';
import { pixelOf } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';

const FARTHEST_PIXEL = 1e7;

function coordinate(pixels: number): number {
  return Math.round(100 * clamp(pixels, -FARTHEST_PIXEL, FARTHEST_PIXEL)) / 100;
}

/** SVG path data in absolute M and L commands. A lone point is a segment of no length. */
export function pathData(polylines: Polyline[], frame: Frame): string {
  const { xMin, yMax } = frame.bounds;
  const pixel = pixelOf(frame);
  const commands: string[] = [];
  for (const line of polylines) {
    for (let i = 0; i < line.length; i += 2) {
      const x = coordinate((line[i] - xMin) / pixel.x);
      const y = coordinate((yMax - line[i + 1]) / pixel.y);
      commands.push(`${i === 0 ? 'M' : 'L'}${x} ${y}`);
      if (line.length === 2) commands.push(`L${x} ${y}`);
    }
  }
  return commands.join('');
}
