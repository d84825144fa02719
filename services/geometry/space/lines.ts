import type { SpaceLine } from './types';

/** About a pixel, in box coordinates. */
const SPECK_SIZE = 0.01;

/** Whether a line is too short to be seen as anything but a point. */
export function isSpeck(line: SpaceLine): boolean {
  return line.every((point) =>
    point.every((value, axis) => Math.abs(value - line[0][axis]) < SPECK_SIZE),
  );
}
