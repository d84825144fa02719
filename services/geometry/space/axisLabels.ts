import { least } from 'd3-array';

import { clamp } from '../../numbers/clamp';
import { distanceBetween } from '../polylines';
import { tickLabel } from '../ticks';
import type { Point, Size } from '../types';
import { ticksOf, toBoxCoordinate } from './box';
import type { Lens } from './camera';
import type { Box, Triple } from './types';

/** Text centred on a pixel. */
export interface AxisLabel extends Point, Size {
  text: string;
  isName: boolean;
}

/** An axis that looks shorter than this many pixels is seen end on, and goes unlabelled. */
const SHORTEST_AXIS = 36;
const GAP = 5;
const FLOOR_CORNERS: Triple[] = [
  [-1, -1, 0],
  [-1, 1, 0],
  [1, -1, 0],
  [1, 1, 0],
];

/** The middle of the edge that carries each axis's numbers: two near the eye, and the leftmost upright. */
function labelledEdges({ eye, project }: Lens): Triple<Triple> {
  const [nearAcross, nearAway] = eye.map((value) => (value < 0 ? -1 : 1));
  const floor = eye[2] < 0 ? 1 : -1;
  const upright = least(FLOOR_CORNERS, (corner) => project(corner).x) ?? FLOOR_CORNERS[0];
  return [[0, nearAway, floor], [nearAcross, 0, floor], upright];
}

function overlaps(a: AxisLabel, b: AxisLabel): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + GAP &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + 1
  );
}

function labelsAlong(
  box: Box,
  axis: number,
  middle: Triple,
  lens: Lens,
  fontSize: number,
): AxisLabel[] {
  const at = (place: number): Point =>
    lens.project(middle.map((value, index) => (index === axis ? place : value)) as Triple);
  const [from, to] = [at(-1), at(1)];
  const length = distanceBetween(from, to);
  if (length < SHORTEST_AXIS) return [];
  const normal = { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
  const outward = Math.sign(
    normal.x * (from.x - lens.centre.x) + normal.y * (from.y - lens.centre.y),
  );

  function beside({ x, y }: Point, text: string, gap: number): AxisLabel {
    const width = text.length * fontSize * 0.6;
    const reach =
      outward * (gap + (Math.abs(normal.x) * width + Math.abs(normal.y) * fontSize) / 2);
    const place = { x: x + normal.x * reach, y: y + normal.y * reach };
    return { ...place, width, height: fontSize, text, isName: false };
  }

  const range = box.axes[axis];
  const ticks = ticksOf(range);
  const numbers = ticks.map((tick) =>
    beside(at(toBoxCoordinate(range, tick)), tickLabel(tick), GAP),
  );
  const isCrowded = numbers.slice(1).some((label, index) => overlaps(label, numbers[index]));
  const keptParity = Math.max(ticks.indexOf(0), 0) % 2;
  const name =
    axis === 2
      ? beside({ x: to.x, y: to.y - 1.9 * fontSize }, range.name, 0)
      : beside(at(0), range.name, 2.7 * fontSize);
  return [
    { ...name, isName: true },
    ...numbers.filter((_, index) => !isCrowded || index % 2 === keptParity),
  ];
}

/** The names and numbers of a box's axes, inside the view and clear of each other. */
export function axisLabels(
  box: Box,
  lens: Lens,
  { width, height }: Size,
  fontSize: number,
): AxisLabel[] {
  const wanted = labelledEdges(lens).flatMap((middle, axis) =>
    labelsAlong(box, axis, middle, lens, fontSize),
  );
  const placed: AxisLabel[] = [];
  for (const label of wanted) {
    const x = clamp(label.x, label.width / 2 + GAP, width - label.width / 2 - GAP);
    const y = clamp(label.y, fontSize, height - fontSize);
    const moved = { ...label, x, y };
    const isInView = Math.abs(x - label.x) <= label.width && Math.abs(y - label.y) <= fontSize;
    if (isInView && !placed.some((other) => overlaps(moved, other))) placed.push(moved);
  }
  return placed;
}
