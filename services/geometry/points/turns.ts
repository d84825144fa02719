import type { CompiledFormula } from '../../formula/evaluation/compile';
import type { Range } from '../types';
import { centreOfFlat, endsAbruptly, flatAround } from './flats';
import { affordable, bottomOf, type Lead, type Search } from './leads';
import { blurredAt, isInNoise, type Place } from './precision';
import { stationsOver } from './stations';

export interface Turn extends Place {
  isMaximum: boolean;
}

interface TurnLead extends Lead {
  /** 1 if the curve rises to it, and −1 if it falls. */
  direction: number;
}

/** A wider flat is a turning point only if the curve leaves it smoothly and soon, as x¹⁰ + 1 does. */
const WIDEST_POINT = 0.004;

/** The least change in a formula's value near `x` that is more than rounding error. */
function noiseAt(formula: CompiledFormula, x: number): number {
  const { low, high, unbroken } = blurredAt(formula, x);
  return unbroken ? high - low + 1e-14 * Math.abs(high) : 0;
}

function leadsOf(formula: CompiledFormula, xs: Float64Array): TurnLead[] {
  const ys = formula.points(xs);
  const leads: TurnLead[] = [];
  let direction = 0;
  let farthest = 0;
  for (let i = 1; i < xs.length; i++) {
    const change = ys[i] - ys[farthest];
    if (!Number.isFinite(change)) direction = 0;
    else if (change * direction <= 0) {
      const noise = change === 0 ? 0 : noiseAt(formula, xs[farthest]);
      if (Math.abs(change) <= noise) continue;
      let before = farthest - 1;
      while (before > 0 && Math.abs(ys[before] - ys[farthest]) <= noise) before--;
      if (direction !== 0) leads.push({ min: xs[before], x: xs[farthest], max: xs[i], direction });
      direction = Math.sign(change);
    }
    farthest = i;
  }
  return leads;
}

/** The turning point that a lead comes to, unless it is a pole, a jump or a level stretch. */
function follow(formula: CompiledFormula, lead: TurnLead): Turn[] {
  const x = bottomOf((at) => -lead.direction * formula(at), lead);
  if (!blurredAt(formula, x).unbroken || isInNoise(formula, x)) return [];
  const level = formula(x);
  const noise = noiseAt(formula, x);
  const isLevel = (at: number): boolean => Math.abs(formula(at) - level) <= noise;
  const flat = flatAround(isLevel, { min: x, max: x }, lead);
  const place = centreOfFlat(flat);
  const width = flat.max - flat.min;
  const isVague = (side: keyof Range): boolean => {
    const beyond = flat[side] + (side === 'min' ? -4 : 4) * width;
    const isFaint = Math.abs(formula(beyond) - level) < 1000 * noise;
    return isFaint || endsAbruptly(formula, level, flat, side);
  };
  if (width > WIDEST_POINT && (isVague('min') || isVague('max'))) return [];
  const isUnderflow = level === 0 && !formula.vanishesAt(place.x);
  if (isUnderflow || !blurredAt(formula, place.x).unbroken) return [];
  return [{ ...place, isMaximum: lead.direction > 0 }];
}

/** The local maxima and minima of a formula in x, corners and cusps included. */
export function findTurns(
  formula: CompiledFormula,
  search: Search,
): { turns: Turn[]; isPartial: boolean } {
  const leads = leadsOf(formula, stationsOver(search)).filter(search.isWanted);
  const chosen = affordable(leads, search, formula.cost);
  return {
    turns: chosen.flatMap((lead) => follow(formula, lead)),
    isPartial: chosen.length < leads.length,
  };
}
