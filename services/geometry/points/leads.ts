import { clamp } from '../../numbers/clamp';
import type { Range } from '../types';
import { blurOf } from './precision';

/** A sample near which a point may lie, between the samples that hem it in. */
export interface Lead extends Range {
  x: number;
}

/** Where to look for points. `isWanted` rules out parts where the curve is out of view. */
export interface Search extends Range {
  isWanted(part: Range): boolean;
}

/** How many leads are worth following, for formulas of this cost. */
export function mostLeads(cost: number): number {
  return clamp(Math.round(2400 / cost), 80, 200);
}

/** All the leads if there are few enough, or else a share of them from all over the range. */
export function affordable<Item extends Range>(leads: Item[], within: Range, cost: number): Item[] {
  const most = mostLeads(cost);
  if (leads.length <= most) return leads;
  const slotOf = ({ min }: Range): number => Math.floor((min * most) / (within.max - within.min));
  return leads.filter((lead, index) => index === 0 || slotOf(lead) !== slotOf(leads[index - 1]));
}

/** The bottom of the hollow that a lead's sample lies in. It needs no smoothness. */
export function bottomOf(heightAt: (x: number) => number, { min, x, max }: Lead): number {
  let lowest = heightAt(x);
  while (max - min > blurOf(x) / 16) {
    const isRightWider = max - x > x - min;
    const probe = x + 0.382 * ((isRightWider ? max : min) - x);
    const height = heightAt(probe);
    if (height < lowest) {
      if (isRightWider) min = x;
      else max = x;
      x = probe;
      lowest = height;
    } else if (isRightWider) max = probe;
    else min = probe;
  }
  return x;
}
