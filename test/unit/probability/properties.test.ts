import fc from 'fast-check';

import { bellCurve, hasNumberableAxis, standardised } from '@/services/probability/bell';
import { binomial } from '@/services/probability/binomial';
import { formatProbability } from '@/services/probability/chance';
import { readField } from '@/services/probability/fields';
import { fitBinomial, fitNormal, stillSuits } from '@/services/probability/fit';
import { normalProbability } from '@/services/probability/normal';

import { countedBinomial, integratedNormal } from './oracles';

const RUNS = { seed: 1733, numRuns: 300 };

const between = (min: number, max: number) => fc.integer({ min, max });
const anyFloat = fc.double({ noNaN: true, noDefaultInfinity: true });
const anyEnd = fc.option(anyFloat);
const anyNormal = fc.record({
  mu: fc.oneof(anyFloat, between(-1000, 1000)),
  sigma: fc.double({ min: Number.MIN_VALUE, max: Number.MAX_VALUE, noNaN: true }),
  a: anyEnd,
  b: anyEnd,
});

function valueOf(written: string) {
  return Number(written.normalize('NFKC').replace('×10', 'e').replace('−', '-'));
}

test('binomial probabilities read as exact counting gives them', () => {
  const trials = fc.oneof(between(1, 12), between(1, 200), between(1, 1000));
  const agrees = fc.property(
    trials,
    between(0, 100),
    between(-5, 105),
    between(0, 60),
    (n, percent, start, halves) => {
      const min = Math.round((n * start) / 50) / 2;
      const max = min + halves / 2;
      const { share, isCertain } = countedBinomial(n, percent, 100, min, max);
      const rounded = share.toSignificantDigits(4).toNumber();
      const written = formatProbability(binomial(n, percent / 100).probabilityOf({ min, max }));

      if (isCertain || share.isZero()) expect(written).toBe(share.toString());
      else if (rounded === 1) expect(written).toBe('> 0.9999');
      else if (share.lt('1e-300')) expect(written).toBe('< 10⁻³⁰⁰');
      else expect(valueOf(written)).toBe(rounded);
    },
  );
  fc.assert(agrees, RUNS);
});

test('normal probabilities match integration, in far tails and over narrow ranges', () => {
  const agrees = fc.property(
    between(-3000, 3000),
    between(1, 9),
    between(-12, 0),
    between(-250, 250),
    (hundredths, digit, narrowness, scale) => {
      const [from, width] = [hundredths / 100, Number(`${digit}e${narrowness}`)];
      const scaled = (z: number) => Number(`${z.toFixed(12)}e${scale}`);
      const range = { min: scaled(7 + 2 * from), max: scaled(7 + 2 * (from + width)) };
      const probability = normalProbability({ mu: scaled(7), sigma: scaled(2) }, range);
      expect(probability / integratedNormal(from, width)).toBeCloseTo(1, 6);
    },
  );
  fc.assert(agrees, RUNS);
});

test('no normal range of any width is impossible or certain', () => {
  const isUncertain = fc.property(anyNormal, anyFloat, anyEnd, (normal, a, b) => {
    const range = { min: Math.min(a, b ?? Infinity), max: Math.max(a, b ?? Infinity) };
    fc.pre(range.min < range.max);
    expect(normalProbability(normal, range)).toBeGreaterThan(0);
    expect(normalProbability(normal, range)).toBeLessThan(1);
  });
  fc.assert(isUncertain, RUNS);
});

test('every textbook fraction is accepted as p', () => {
  const isRead = fc.property(between(1, 1000), between(0, 1000), (hits, misses) => {
    expect(readField('p', `${hits}/${hits + misses}`).value).toBe(hits / (hits + misses));
  });
  fc.assert(isRead, RUNS);
});

test('a binomial window holds the tallest bar and nearly all the probability, and then rests', () => {
  const chances = fc.oneof(
    between(0, 100).map((percent) => percent / 100),
    fc.double({ min: 0, max: 1, noNaN: true }),
  );
  const fits = fc.property(between(1, 1000), chances, (n, p) => {
    const model = binomial(n, p);
    const fit = fitBinomial(model);
    const tallest = Math.max(...Array.from({ length: n + 1 }, (_, k) => model.mass(k)));
    expect(model.mass(model.mode)).toBeCloseTo(tallest, 10);
    expect(model.probabilityOf({ min: fit.roomy.xMin, max: fit.roomy.xMax })).toBeGreaterThan(
      0.999,
    );
    expect(stillSuits(fit.roomy, fit)).toBe(true);
  });
  fc.assert(fits, RUNS);
});

test('any stored normal draws as a bell of area 1, in a window that then rests', () => {
  const draws = fc.property(anyNormal, (stored) => {
    const normal = hasNumberableAxis(stored) ? stored : standardised(stored);
    const fit = fitNormal(normal);
    const curve = bellCurve(normal, { min: fit.roomy.xMin, max: fit.roomy.xMax });
    let area = 0;
    for (let i = 2; i < curve.length; i += 2) {
      area += ((curve[i] - curve[i - 2]) * (curve[i + 1] + curve[i - 1])) / 2;
    }
    expect(area).toBeCloseTo(1, 4);
    expect(stillSuits(fit.roomy, fit)).toBe(true);
  });
  fc.assert(draws, RUNS);
});

test.each([
  [1, 1, true],
  [0, 1.5, true],
  [4, 1, false],
  [0, 3, false],
  [0, 0.5, false],
])("the standard normal's window suits μ = %d, σ = %d: %s", (mu, sigma, suits) => {
  const { roomy } = fitNormal({ mu: 0, sigma: 1, a: null, b: null });
  expect(stillSuits(roomy, fitNormal({ mu, sigma, a: null, b: null }))).toBe(suits);
});
