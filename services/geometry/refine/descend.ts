import type { Point } from '../types';

export interface Descent extends Point {
  height: number;
  /** It came to rest at the bottom of a hollow. Otherwise it was still falling. */
  isLevel: boolean;
}

export interface DescentPlan {
  start: Point;
  /** The first stride along each axis. A stride of 0 keeps the search on a line. */
  stride: Point;
  /** It stops on getting this low. */
  floor: number;
  isLevel(lowest: number, highestNearby: number): boolean;
}

const MOST_ROUNDS = 48;

/** Walks downhill, halving its stride whenever no neighbour is lower. It needs no smoothness. */
export function descend(heightAt: (x: number, y: number) => number, plan: DescentPlan): Descent {
  const reachX = Math.sign(plan.stride.x);
  const reachY = Math.sign(plan.stride.y);
  let { x, y } = plan.start;
  let height = heightAt(x, y);
  let scale = 1;

  for (let round = 0; round < MOST_ROUNDS && height > plan.floor; round++) {
    const fromX = x;
    const fromY = y;
    let highest = height;
    for (let across = -reachX; across <= reachX; across++) {
      for (let up = -reachY; up <= reachY; up++) {
        if (across === 0 && up === 0) continue;
        const nearX = fromX + across * scale * plan.stride.x;
        const nearY = fromY + up * scale * plan.stride.y;
        const nearby = heightAt(nearX, nearY);
        if (nearby > highest) highest = nearby;
        if (nearby < height) {
          height = nearby;
          x = nearX;
          y = nearY;
        }
      }
    }
    if (plan.isLevel(height, highest)) return { x, y, height, isLevel: true };
    if (x === fromX && y === fromY) scale /= 2;
  }
  return { x, y, height, isLevel: false };
}
