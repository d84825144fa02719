import { cross, range } from 'd3-array';

import { clamp } from '../numbers/clamp';
import type { Point, Size } from './types';

/** A rectangle of pixels, by its centre. */
export interface Patch extends Point, Size {}

export interface Obstacle extends Patch {
  /** The cost of covering one of its pixels. */
  weight: number;
}

export interface LabelWish {
  anchor: Point;
  size: Size;
  /** The side of the anchor that it would best be on, as an angle on the screen. */
  direction: number;
}

const TURNS = range(-5, 7).map((step) => (step * Math.PI) / 6);
const REACHES = [1, 2, 3.5, 5];
const EDGE_MARGIN = 4;
const COST = { perRadian: 40, perPixelAway: 6, perPixelOfLabel: 100 };

export function overlapArea(a: Patch, b: Patch): number {
  const across = Math.min((a.width + b.width) / 2 - Math.abs(a.x - b.x), a.width, b.width);
  const down = Math.min((a.height + b.height) / 2 - Math.abs(a.y - b.y), a.height, b.height);
  return across > 0 && down > 0 ? across * down : 0;
}

/** The place that leaves `gap` pixels between a label and its anchor. */
export function beside({ anchor, size, direction }: LabelWish, gap: number): Patch {
  const cos = Math.cos(direction);
  const sin = Math.sin(direction);
  return {
    x: anchor.x + gap * cos + (clamp(1.4 * cos, -1, 1) * size.width) / 2,
    y: anchor.y + gap * sin + (clamp(1.4 * sin, -1, 1) * size.height) / 2,
    width: size.width,
    height: size.height,
  };
}

export function keptInside({ x, y, width, height }: Patch, view: Size): Patch {
  return {
    x: clamp(x, width / 2 + EDGE_MARGIN, view.width - width / 2 - EDGE_MARGIN),
    y: clamp(y, height / 2 + EDGE_MARGIN, view.height - height / 2 - EDGE_MARGIN),
    width,
    height,
  };
}

/** Places each label near its anchor: inside the view, off the others, and off what obstacles it can. */
export function placeLabels(
  wishes: LabelWish[],
  obstacles: Obstacle[],
  view: Size,
  gap: number,
): Patch[] {
  const detours = cross(REACHES, TURNS, (reach, turn) => {
    const cost = COST.perRadian * Math.abs(turn) + COST.perPixelAway * reach * gap;
    return { reach, turn, cost };
  }).sort((a, b) => a.cost - b.cost);
  const taken = [...obstacles];

  return wishes.map((wish) => {
    let best = { patch: beside(wish, gap), cost: Infinity };
    for (const detour of detours) {
      if (detour.cost >= best.cost) break;
      const direction = wish.direction + detour.turn;
      const patch = keptInside(beside({ ...wish, direction }, detour.reach * gap), view);
      let { cost } = detour;
      for (let i = 0; i < taken.length && cost < best.cost; i++) {
        cost += taken[i].weight * overlapArea(patch, taken[i]);
      }
      if (cost < best.cost) best = { patch, cost };
    }
    taken.push({ ...best.patch, weight: COST.perPixelOfLabel });
    return best.patch;
  });
}
