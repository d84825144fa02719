import { clipPolylines } from '@/services/geometry/polylines';
import { tickLabel } from '@/services/geometry/ticks';
import type { Bounds, Frame, Point, Polyline } from '@/services/geometry/types';
import { boundsAround, toPixels, toPlane } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';

import { TICK_FONT_SIZE } from '../ui/theme';
import { type Axes, gridTicks, widthOfLabel } from './axes';

/** Text centred on a pixel. */
export interface Label extends Point {
  text: string;
}

export interface AxisNumber extends Label {
  width: number;
  height: number;
  /** A line passes through it on both sides of its axis. */
  isCrossed?: boolean;
}

export interface AxisText {
  numbers: AxisNumber[];
  names: Label[];
}

const GAP = 4;
const FEWEST_NUMBERS = 2;

function boundsOf(frame: Frame, numbers: AxisNumber[]): Bounds {
  const corners = numbers.flatMap(({ x, y, width, height }) =>
    [-1, 1].map((side) =>
      toPlane(frame, { x: x + (side * width) / 2, y: y + (side * height) / 2 }),
    ),
  );
  return boundsAround(corners);
}

/**
 * Each number, moved to the other side of its axis if that takes it out from under a line. One that
 * is crossed on both sides is dropped, as long as enough are left to read the scale.
 */
function offTheInk(
  numbers: AxisNumber[],
  mirrored: (number: AxisNumber) => AxisNumber,
  ink: Polyline[],
  frame: Frame,
): AxisNumber[] {
  if (numbers.length === 0) return [];
  const nearby = clipPolylines(ink, boundsOf(frame, [...numbers, ...numbers.map(mirrored)]));
  const isClear = (number: AxisNumber): boolean =>
    clipPolylines(nearby, boundsOf(frame, [number])).length === 0;
  const placed = numbers.map(
    (number) => [number, mirrored(number)].find(isClear) ?? { ...number, isCrossed: true },
  );
  const clear = placed.filter(({ isCrossed }) => !isCrossed);
  return clear.length >= FEWEST_NUMBERS ? clear : placed;
}

/** Each name sits across its axis from the numbers, or inside them when those are at an edge. */
function placeNames(
  frame: Frame,
  axes: Axes,
  row: number,
  widest: number,
  fontSize: number,
): Label[] {
  const { width } = frame.size;
  const [across, up] = axes.titles ?? [axes.across, axes.up];
  const right = Math.max(toPixels(frame, { x: 0, y: 0 }).x, widest + GAP) + 1.3 * fontSize;
  const isRowAtTop = row < 3.5 * fontSize;
  const belowRow = row + 1.5 * fontSize;
  return [
    { text: across, x: width - 1.3 * fontSize, y: isRowAtTop ? belowRow : row - 2.1 * fontSize },
    {
      text: up,
      x: right < width - 3 * fontSize ? right : width - widest - 6 * fontSize,
      y: isRowAtTop ? belowRow : 1.1 * fontSize,
    },
  ];
}

/** The numbers and names of the axes, which stay at the edge when an axis leaves the view. */
export function placeAxisText(
  frame: Frame,
  axes: Axes,
  ink: Polyline[],
  inkScale: number,
): AxisText {
  const view = frame.size;
  const fontSize = TICK_FONT_SIZE * inkScale;
  const height = fontSize + 2;
  const origin = toPixels(frame, { x: 0, y: 0 });
  const ticks = gridTicks(frame, inkScale);
  const sized = (text: string): Omit<AxisNumber, 'x' | 'y'> => ({
    text,
    width: widthOfLabel(text, fontSize) + GAP,
    height,
  });
  /** The middle of something `length` long that lies on one side of an axis. */
  const offAxis = (axis: number, side: number, length: number, room: number): number =>
    clamp(axis + side * (GAP + length / 2), GAP + length / 2, room - GAP - length / 2);

  const row = offAxis(origin.y, 1, height, view.height);
  const across = ticks.across
    .filter(({ value }) => value !== 0)
    .map(({ value, pixel }) => ({ ...sized(tickLabel(value)), x: pixel, y: row }))
    .filter(({ x, width }) => x > width / 2 && x < view.width - width / 2);
  const up = ticks.up
    .filter(({ value }) => value !== 0)
    .map(({ value, pixel }) => {
      const number = sized((axes.labelUp ?? tickLabel)(value));
      return { ...number, x: offAxis(origin.x, -1, number.width, view.width), y: pixel };
    })
    .filter(
      ({ y }) => y > height / 2 && y < view.height - height / 2 && Math.abs(y - row) > height,
    );

  const above = (number: AxisNumber): AxisNumber =>
    number.x + number.width / 2 > view.width - 2 * fontSize
      ? number
      : { ...number, y: offAxis(origin.y, -1, height, view.height) };
  const toTheRight = (number: AxisNumber): AxisNumber =>
    number.y < 2.5 * fontSize
      ? number
      : { ...number, x: offAxis(origin.x, 1, number.width, view.width) };
  return {
    numbers: [...offTheInk(across, above, ink, frame), ...offTheInk(up, toTheRight, ink, frame)],
    names: placeNames(frame, axes, row, Math.max(0, ...up.map(({ width }) => width)), fontSize),
  };
}
