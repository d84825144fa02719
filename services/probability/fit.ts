import type { Bounds, Range } from '../geometry/types';
import { spansOf } from '../geometry/viewport';
import { clamp } from '../numbers/clamp';
import { aroundBars, type Binomial } from './binomial';
import { density, type Normal } from './normal';
import type { Ends } from './range';

export interface Fit {
  /** What a window must show. */
  core: Bounds;
  /** The window to move to, with room for the shape to shift and grow. */
  roomy: Bounds;
}

/** Short of 1.2, so that the axis of a certain count is not numbered past 1. */
const HEADROOM = 1.19;
const FEWEST_BARS = 21;
/** How many times wider or taller than the roomy window another can be and still read well. */
const MOST_SLACK = 1.75;
/** In standard deviations. An end any farther out would squeeze the bell into a spike. */
const FARTHEST_SHOWN_END = 9;

/** The counts within some standard deviations of the mean. */
function countsWithin({ n, mean, deviation }: Binomial, deviations: number): Range {
  return {
    min: Math.max(Math.floor(mean - deviations * deviation), 0),
    max: Math.min(Math.ceil(mean + deviations * deviation), n),
  };
}

function barBounds(counts: Range, yMax: number): Bounds {
  const { min, max } = aroundBars(counts);
  return { xMin: min, xMax: max, yMin: 0, yMax };
}

export function fitBinomial(model: Binomial): Fit {
  const peak = model.mass(model.mode);
  const likely = countsWithin(model, 4);
  const span = Math.min(Math.max(likely.max - likely.min, FEWEST_BARS - 1), model.n);
  const min = clamp(Math.round((likely.min + likely.max - span) / 2), 0, model.n - span);
  return {
    core: barBounds(countsWithin(model, 3), peak),
    roomy: barBounds({ min, max: min + span }, HEADROOM * peak),
  };
}

export function fitNormal(normal: Normal & Ends): Fit {
  const { mu, sigma, a, b } = normal;
  const peak = density(normal, mu);
  const scores = [a ?? mu, b ?? mu]
    .map((end) => (end - mu) / sigma)
    .filter((z) => Math.abs(z) <= FARTHEST_SHOWN_END);
  const around = (deviations: number, margin: number, yMax: number): Bounds => ({
    xMin: mu + sigma * (Math.min(-deviations, ...scores) - margin),
    xMax: mu + sigma * (Math.max(deviations, ...scores) + margin),
    yMin: 0,
    yMax,
  });
  return { core: around(2.5, 0, peak), roomy: around(4.2, 1, HEADROOM * peak) };
}

/** Whether a window shows the distribution well enough to be left alone. */
export function stillSuits(window: Bounds, { core, roomy }: Fit): boolean {
  const holdsCore =
    window.xMin <= core.xMin && window.xMax >= core.xMax && window.yMax >= core.yMax;
  const [shown, wanted] = [spansOf(window), spansOf(roomy)];
  return holdsCore && shown.x <= MOST_SLACK * wanted.x && shown.y <= MOST_SLACK * wanted.y;
}
