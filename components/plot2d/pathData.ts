import type { Frame, Polyline } from '@/services/geometry/types';
import { pixelOf } from '@/services/geometry/viewport';

/** SVG path data in absolute M and L commands. A lone point is a segment of no length. */
export function pathData(polylines: Polyline[], frame: Frame): string {
  const { xMin, yMax } = frame.bounds;
  const pixel = pixelOf(frame);
  const commands: string[] = [];
  for (const line of polylines) {
    for (let i = 0; i < line.length; i += 2) {
      const x = Math.round((100 * (line[i] - xMin)) / pixel.x) / 100;
      const y = Math.round((100 * (yMax - line[i + 1])) / pixel.y) / 100;
      commands.push(`${i === 0 ? 'M' : 'L'}${x} ${y}`);
      if (line.length === 2) commands.push(`L${x} ${y}`);
    }
  }
  return commands.join('');
}
