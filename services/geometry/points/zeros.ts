import { bisectLeft, bisectRight } from 'd3-array';

import type { CompiledFormula } from '../../formula/evaluation/compile';
import { bisect } from '../refine/bisect';
import type { Range } from '../types';
import { centreOfFlat, endsAbruptly, flatAround, hasLength } from './flats';
import { affordable, bottomOf, type Lead, type Search } from './leads';
import { blurOf, isInNoise, isZeroAt, type Place, tidied } from './precision';
import { OFF_BEAT, stationsNearZeros, SURVEY } from './stations';

export interface Zeros {
  places: Place[];
  /** Where it is zero throughout. An end that was not found is infinite. */
  stretches: Range[];
  /** There were too many to find them all. */
  isPartial: boolean;
}

/** A `run` is samples from `x` to `last` that are all as good as zero. */
interface ZeroLead extends Lead {
  type: 'run' | 'crossing' | 'domainEnd' | 'dip';
  last: number;
}

const HALVINGS = 52;
/** No rounding error in a plotted value is larger. */
const SMALL = 1e-5;
/** A longer flat that fades out is a tail too thin to compute, and no point of contact. */
const LONGEST_CONTACT = 5;
/** A flat this far on both sides of 0 is an identity, which rounding spoils only farther out. */
const IDENTITY_REACH = 10;
/** Rounding frays the end of a stretch, as in asin(sin x) = x, by no more than this. */
const FRAY = 0.003;

function isNegligible(formula: CompiledFormula, x: number, value = formula(x)): boolean {
  return value === 0 || (Math.abs(value) < SMALL && formula.vanishesAt(x));
}

function leadsOf(formula: CompiledFormula, xs: Float64Array): ZeroLead[] {
  const values = formula.points(xs);
  const signs = values.map((value, i) =>
    isNegligible(formula, xs[i], value) ? 0 : Math.sign(value),
  );
  const leads: ZeroLead[] = [];
  const add = (type: ZeroLead['type'], before: number, first: number, last = first): void => {
    const [min, max] = [xs[before] ?? -Infinity, xs[last + 1] ?? Infinity];
    leads.push({ type, min, x: xs[first], last: xs[last], max });
  };

  for (let i = 0; i < xs.length; i++) {
    const sign = signs[i];
    if (sign === 0) {
      const first = i;
      while (signs[i + 1] === 0) i++;
      add('run', first - 1, first, i);
    } else if (!Number.isNaN(sign) && i > 0 && i < xs.length - 1) {
      const isDip = values[i - 1] / values[i] > 1 && values[i + 1] / values[i] >= 1;
      if (signs[i + 1] === -sign) add('crossing', i, i);
      if (Number.isNaN(signs[i - 1] + signs[i + 1])) add('domainEnd', i - 1, i);
      else if (isDip) add('dip', i - 1, i);
    }
  }
  return leads.filter(({ type, min, max }) => {
    const { low, high } = formula.enclose(min, max);
    return type === 'run' || (low <= 0 && high >= 0);
  });
}

/** A run that leaves the view, followed to its ends, since they tell what kind of run it is. */
function followedOut(formula: CompiledFormula, lead: ZeroLead): ZeroLead {
  const run = { ...lead };
  if (run.min === -Infinity) {
    let i = bisectLeft(SURVEY, run.x) - 1;
    while (i >= 0 && isNegligible(formula, SURVEY[i])) run.x = SURVEY[i--];
    run.min = SURVEY[i] ?? run.x;
  }
  if (run.max === Infinity) {
    let i = bisectRight(SURVEY, run.last);
    while (i < SURVEY.length && isNegligible(formula, SURVEY[i])) run.last = SURVEY[i++];
    run.max = SURVEY[i] ?? run.last;
  }
  return run;
}

/** Where a lead comes nearest to zero. */
function closestApproach(formula: CompiledFormula, lead: ZeroLead): number {
  const { type, min, x, max } = lead;
  const sign = Math.sign(formula(x));
  switch (type) {
    case 'run':
      return x;
    case 'crossing':
      return bisect((at) => sign * formula(at) > 0, x, max, HALVINGS).inside;
    case 'dip':
      return bottomOf((at) => Math.abs(formula(at)), lead);
    case 'domainEnd': {
      const isDefined = (at: number): boolean => !Number.isNaN(formula(at));
      return bisect(isDefined, x, isDefined(min) ? max : min, HALVINGS).inside;
    }
  }
}

/** The zero or the stretch of zeros that a lead comes to, if any. */
function follow(formula: CompiledFormula, lead: ZeroLead): Place | Range | null {
  const start = closestApproach(formula, lead);
  const known = { min: start, max: lead.type === 'run' ? lead.last : start };
  const flat = flatAround((x) => isNegligible(formula, x), known, lead);
  let place = centreOfFlat(flat);

  if (hasLength(flat)) {
    const [min, max] = (['min', 'max'] as const).map((side) => {
      if (flat[side] === lead[side]) return side === 'min' ? -Infinity : Infinity;
      const end = tidied(flat[side], 4 * blurOf(flat[side]));
      return endsAbruptly(formula, 0, flat, side) ? end : null;
    });
    const isUnderflow = !formula.vanishesAt(flat.min + OFF_BEAT * (flat.max - flat.min));
    const isIdentity = flat.min < -IDENTITY_REACH && flat.max > IDENTITY_REACH;
    const isStretch = isIdentity || (min !== null && max !== null);
    if (isStretch && !isUnderflow) return { min: min ?? flat.min, max: max ?? flat.max };
    if (flat.max - flat.min > LONGEST_CONTACT) return null;
    const corner = isUnderflow ? null : (min ?? max);
    if (corner !== null) place = { x: corner, doubt: 0 };
  }
  const changesSign = !hasLength(flat) && formula(lead.min) * formula(lead.max) < 0;
  const mustCross = changesSign && formula.enclose(lead.min, lead.max).unbroken;
  const isZero = mustCross || isZeroAt(formula, place.x);
  return isZero && !isInNoise(formula, place.x) ? place : null;
}

/** Where a formula in x is zero, whether it crosses, touches or ends there. */
export function findZeros(formula: CompiledFormula, search: Search): Zeros {
  const leads = leadsOf(formula, stationsNearZeros(formula, search)).filter((lead) =>
    search.isWanted(lead.type === 'run' ? { min: lead.x, max: lead.last } : lead),
  );
  const chosen = affordable(leads, search, formula.cost);
  const found = chosen.flatMap((lead) => follow(formula, followedOut(formula, lead)) ?? []);
  const stretches = found
    .filter((zero) => 'min' in zero)
    .filter(({ min, max }) => max - min > FRAY);
  const places = found
    .filter((zero) => 'x' in zero)
    .filter(({ x }) => !stretches.some(({ min, max }) => x > min - FRAY && x < max + FRAY));
  return { places, stretches, isPartial: chosen.length < leads.length };
}
