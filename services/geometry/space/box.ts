import { clamp } from '../../numbers/clamp';
import { ticksBetween, tidyStep } from '../ticks';
import type { Bounds, Range } from '../types';
import { spansOf } from '../viewport';
import type { Box, SpaceLine, Triple } from './types';

export const BOX_AXES = [0, 1, 2] as const;

const NARROWEST = 0.4;
const SQUEEZED_HEIGHT = 0.8;
const STRETCHED_HEIGHT = 0.55;
/** Heights in this band are drawn to scale, so that a dome is round. */
const TRUE_HEIGHTS = { min: 0.3, max: 1.1 };
const GRID_LINES = 5;

export function toBoxCoordinate({ min, max }: Range, value: number): number {
  return (2 * (value - min)) / (max - min) - 1;
}

export function toBox({ axes }: Box, point: Triple): Triple {
  return [
    toBoxCoordinate(axes[0], point[0]),
    toBoxCoordinate(axes[1], point[1]),
    toBoxCoordinate(axes[2], point[2]),
  ];
}

/** The box of a surface z = f(x, y). */
export function boxOver(domain: Bounds, { min, max }: Range): Box {
  const spans = spansOf(domain);
  const longest = Math.max(spans.x, spans.y);
  const trueHeight = (max - min) / longest;
  const isTrue = trueHeight >= TRUE_HEIGHTS.min && trueHeight <= TRUE_HEIGHTS.max;
  const otherHeight = trueHeight < TRUE_HEIGHTS.min ? STRETCHED_HEIGHT : SQUEEZED_HEIGHT;
  return {
    axes: [
      { name: 'x', min: domain.xMin, max: domain.xMax },
      { name: 'y', min: domain.yMin, max: domain.yMax },
      { name: 'z', min, max },
    ],
    extent: [
      clamp(spans.x / longest, NARROWEST, 1),
      clamp(spans.y / longest, NARROWEST, 1),
      isTrue ? trueHeight : otherHeight,
    ],
  };
}

/** The numbered values of an axis, which also carry the walls' grid lines. */
export function ticksOf({ min, max }: Range): number[] {
  return ticksBetween(min, max, tidyStep((max - min) / GRID_LINES));
}

/** The grid on the wall where box coordinate `axis` is `side`. */
export function wallGrid({ axes }: Box, axis: number, side: number): SpaceLine[] {
  return BOX_AXES.filter((across) => across !== axis).flatMap((across) => {
    const places = [
      -1,
      1,
      ...ticksOf(axes[across]).map((tick) => toBoxCoordinate(axes[across], tick)),
    ];
    return places.map((place) =>
      [-1, 1].map((end) => {
        const point: Triple = [end, end, end];
        point[axis] = side;
        point[across] = place;
        return point;
      }),
    );
  });
}
