import { roundToStep } from '../../numbers/round';
import { cornerAt } from '../lattice';
import { MAX_PLOTTED_VALUE } from '../limits';
import { descend } from '../refine/descend';
import { ticksOf } from '../space/box';
import { bulkOf } from '../spread';
import { tidyStep } from '../ticks';
import type { Range } from '../types';
import type { SurfaceSamples } from './sampleSurface';

type Side = keyof Range;

export interface HeightRange extends Range {
  /** The ends beyond which some of the surface lies. */
  clipped: Side[];
}

const SIDES: Side[] = ['min', 'max'];
const NO_HEIGHTS: HeightRange = { min: -5, max: 5, clipped: [] };
const FLAT_SHARE = 1e-9;
/** The tick step of a smaller span underflows. */
const MIN_HEIGHT_SPAN = 1e-290;
const POLE_TAIL_SHARE = 0.04;
/** Growth is clipped once it would flatten the rest of the surface this many times over. */
const RUNAWAY_RATIO = 10;
/** Over a wide domain, the bulk of eˣ lies below 10⁻⁷⁰. */
const LEAST_GROWTH_SHOWN = 1e-5;

/** The indices of the lowest and highest samples that are not gaps; −1 if all are. */
function extremeCorners(values: Float64Array): Range {
  const corners = { min: -1, max: -1 };
  let lowest = MAX_PLOTTED_VALUE;
  let highest = -MAX_PLOTTED_VALUE;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value <= lowest && value >= -MAX_PLOTTED_VALUE) {
      lowest = value;
      corners.min = index;
    }
    if (value >= highest && value <= MAX_PLOTTED_VALUE) {
      highest = value;
      corners.max = index;
    }
  }
  return corners;
}

/** What lies beyond an extreme sample, found by climbing on from it. */
function whatLiesBeyond(
  samples: SurfaceSamples,
  corner: number,
  side: Side,
  span: number,
): 'summit' | 'pole' | 'growth' {
  const { formula, xs, ys, values } = samples;
  const sign = side === 'max' ? -1 : 1;
  const start = cornerAt(samples, corner);
  const stride = { x: xs[1] - xs[0], y: ys[1] - ys[0] };
  const floor = sign * values[corner] - span / 2;
  const climb = descend((x, y) => sign * formula(x, y), {
    start,
    stride,
    floor,
    isLevel: (lowest, highestNearby) => highestNearby - lowest < span / 1000,
  });
  if (!(climb.height <= floor)) return 'summit';
  const { low, high } = formula.enclose(
    start.x - stride.x,
    start.x + stride.x,
    start.y - stride.y,
    start.y + stride.y,
  );
  return Number.isFinite(side === 'max' ? high : low) ? 'growth' : 'pole';
}

/** The range widened to hold the rims, and clipped where one runs off without end. */
function withRims({ cuts, poles }: SurfaceSamples, { min, max }: Range): HeightRange {
  const clipped = new Set<Side>();
  function reach(value: number): void {
    if (Math.abs(value) > MAX_PLOTTED_VALUE) clipped.add(value > 0 ? 'max' : 'min');
    else if (value < min) min = value;
    else if (value > max) max = value;
  }
  cuts.forEach(({ before, after }) => {
    reach(before.value);
    reach(after.value);
  });
  poles.forEach(({ z }) => reach(z));
  return { min, max, clipped: [...clipped] };
}

/** Where to cut off a pole or growth, or null if the samples show the shape as they are. */
function heightOfCut(
  values: Float64Array,
  sampled: Range,
  side: Side,
  beyond: 'pole' | 'growth',
): number | null {
  const bulk = bulkOf(values, 0.25);
  const widest = beyond === 'pole' ? bulkOf(values, POLE_TAIL_SHARE) : sampled;
  const margin =
    beyond === 'pole' ? bulk.max - bulk.min : LEAST_GROWTH_SHOWN * (sampled.max - sampled.min);
  const kept = {
    min: Math.max(bulk.min - margin, widest.min, sampled.min),
    max: Math.min(bulk.max + margin, widest.max, sampled.max),
  };
  const keptSpan = kept.max - kept.min;
  const allowedExcess = beyond === 'pole' ? 0 : RUNAWAY_RATIO * keptSpan;
  if (!(keptSpan > 0) || Math.abs(sampled[side] - kept[side]) <= allowedExcess) return null;
  const step = tidyStep(keptSpan / 10);
  return roundToStep(kept[side] + (side === 'max' ? -step : step) / 2, step);
}

function heightsOf(samples: SurfaceSamples): HeightRange | null {
  const { formula, values } = samples;
  const corners = extremeCorners(values);
  if (corners.min < 0) return null;
  const sampled = { min: values[corners.min], max: values[corners.max] };
  const span = sampled.max - sampled.min;
  const isZero = [corners.min, corners.max]
    .map((corner) => cornerAt(samples, corner))
    .every(({ x, y }) => formula.vanishesAt(x, y));
  if (isZero && span < FLAT_SHARE) return { min: 0, max: 0, clipped: [] };

  const range = withRims(samples, sampled);
  if (span <= FLAT_SHARE * Math.abs(sampled.max)) return range;
  for (const side of SIDES) {
    const beyond = whatLiesBeyond(samples, corners[side], side, span);
    const cut = beyond === 'summit' ? null : heightOfCut(values, sampled, side, beyond);
    if (cut === null) continue;
    range[side] = cut;
    range.clipped.push(side);
  }
  return range;
}

/** Samples just miss a peak of 1, and its axis should still be numbered up to 1. */
function reachingTicks(min: number, max: number): Range {
  const slack = (max - min) / 25;
  const ticks = ticksOf({ min: min - slack, max: max + slack });
  return { min: Math.min(min, ...ticks), max: Math.max(max, ...ticks) };
}

/** One z-range that shows the shape of all the surfaces: whole, unless a pole or growth would flatten it. */
export function heightRangeOf(surfaces: SurfaceSamples[]): HeightRange {
  const ranges = surfaces.map(heightsOf).filter((range) => range !== null);
  if (ranges.length === 0) return NO_HEIGHTS;
  const min = Math.min(...ranges.map((range) => range.min));
  const max = Math.max(...ranges.map((range) => range.max));
  const clipped = SIDES.filter((side) => ranges.some((range) => range.clipped.includes(side)));
  const isFlat = max - min <= Math.max(FLAT_SHARE * Math.abs(max), MIN_HEIGHT_SPAN);
  return isFlat ? { min: max - 1, max: max + 1, clipped } : { ...reachingTicks(min, max), clipped };
}
