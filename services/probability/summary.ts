import { Decimal } from 'decimal.js';

import type { Distribution } from '../expression/distribution';
import type { Range } from '../geometry/types';
import { formatNumber, superscript, withTrueMinus } from '../numbers/format';
import { aroundBars, binomial } from './binomial';
import { formatProbability } from './chance';
import { normalProbability, zScore } from './normal';
import { END_NAMES, rangeOf, writeEnd, writeEvent } from './range';

/** A named number, written out. It has no text while the end that it needs is empty. */
export interface Figure {
  name: string;
  text: string | null;
}

const MOST_EXACT_FIGURES = 6;
const ROUNDED_FIGURES = 4;

/** In full where it is short, as every mean and variance that the sliders can reach is. */
function formatStatistic(value: Decimal.Value): string {
  const exact = new Decimal(value).toSignificantDigits(14);
  const shown =
    exact.sd() <= MOST_EXACT_FIGURES ? exact : exact.toSignificantDigits(ROUNDED_FIGURES);
  if (Math.abs(shown.e) < 300) return formatNumber(shown.toNumber(), MOST_EXACT_FIGURES);
  // A variance or z-score can lie beyond what a float holds.
  const [mantissa] = shown.toExponential().split('e');
  return `${withTrueMinus(mantissa)}×10${superscript(shown.e)}`;
}

export function statisticsOf(dist: Distribution): Figure[] {
  if (dist.type === 'binomial') {
    const { mean, variance, deviation } = binomial(dist.n, dist.p);
    return [
      { name: 'Mean', text: formatStatistic(mean) },
      { name: 'Variance', text: formatStatistic(variance) },
      { name: 'Std dev', text: formatStatistic(deviation) },
    ];
  }
  const scores = END_NAMES.map((name) => {
    const end = dist[name];
    return { name: `z of ${name}`, text: end === null ? null : formatStatistic(zScore(dist, end)) };
  });
  return [
    { name: 'Variance', text: formatStatistic(Decimal.mul(dist.sigma, dist.sigma)) },
    ...scores,
  ];
}

export function probabilityOf(dist: Distribution, range: Range): number {
  return dist.type === 'binomial'
    ? binomial(dist.n, dist.p).probabilityOf(range)
    : normalProbability(dist, range);
}

/** P(a ≤ X ≤ b). */
export function insideRange(dist: Distribution): Figure {
  const range = rangeOf(dist);
  return { name: writeEvent(dist), text: range && formatProbability(probabilityOf(dist, range)) };
}

/** The probability beyond each end that the range has. */
export function outsideRange(dist: Distribution): Figure[] {
  const range = rangeOf(dist);
  if (!range) return [];
  const edges = dist.type === 'binomial' ? aroundBars(range) : range;
  const tails = [
    { sign: '<', end: range.min, min: -Infinity, max: edges.min },
    { sign: '>', end: range.max, min: edges.max, max: Infinity },
  ];
  return tails
    .filter(({ end }) => Number.isFinite(end))
    .map(({ sign, end, ...tail }) => ({
      name: `P(X ${sign} ${writeEnd(end, dist)})`,
      text: formatProbability(probabilityOf(dist, tail)),
    }));
}
