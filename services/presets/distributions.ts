import type { Distribution } from '../expression/distribution';
import { type Preset, preset } from './preset';

/** The shaded range, where null is an open end. */
type Ends = [a: number | null, b: number | null];

function distribution(name: string, dist: Distribution, tags: string[]): Preset {
  return preset(name, { kind: 'distribution', source: '', params: { dist } }, [dist.type, ...tags]);
}

function typedEnds([a, b]: Ends): { a: string; b: string } {
  return { a: String(a ?? ''), b: String(b ?? '') };
}

/** Trials that each succeed one time in `odds`. */
function binomial(name: string, n: number, odds: number, ends: Ends, tags: string[]): Preset {
  const [a, b] = ends;
  const typed = { n: String(n), p: `1/${odds}`, ...typedEnds(ends) };
  return distribution(name, { type: 'binomial', n, p: 1 / odds, a, b, typed }, tags);
}

function normal(name: string, mu: number, sigma: number, ends: Ends, tags: string[]): Preset {
  const [a, b] = ends;
  const typed = { mu: String(mu), sigma: String(sigma), ...typedEnds(ends) };
  return distribution(name, { type: 'normal', mu, sigma, a, b, typed }, tags);
}

export const DISTRIBUTIONS = [
  binomial('Coin tosses', 12, 2, [5, 7], ['fair', 'heads', 'Bernoulli trials']),
  normal('Bell curve', 0, 1, [-1, 1], ['standard', 'Gaussian', '68%', 'one sigma']),
  binomial('Rolling sixes', 12, 6, [2, null], ['dice', 'Newton–Pepys problem', 'skewed']),
  normal('IQ scores', 100, 15, [115, null], ['Gaussian', 'tail', 'z-score', 'bell']),
];
