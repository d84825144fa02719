import fc from 'fast-check';

import { parseFormula } from '../../../services/formula/parse';
import { toText } from '../../../services/formula/toText';
import { integralText } from '../../../services/formula/typeset/integral';
import { multipleOfPi } from '../../../services/geometry/solid/multipleOfPi';
import { volumeOf } from '../../../services/geometry/solid/volume';
import { volumeIntegral } from '../../../services/geometry/solid/volumeIntegral';
import { revolutionOf } from '../../support/solids';

const { PI, E, SQRT2, sqrt, log } = Math;

/** ∫₀¹ (Σ cₖxᵏ)² dx, from the first Taylor coefficients. */
function squareOfSeries(coefficient) {
  const powers = [...Array(24).keys()];
  return powers
    .flatMap((j) => powers.map((k) => (coefficient(j) * coefficient(k)) / (j + k + 1)))
    .reduce((sum, term) => sum + term);
}
const factorial = (n) => (n === 0 ? 1 : n * factorial(n - 1));
const alternatingEven = (shift) => (k) => (k % 2 ? 0 : (-1) ** (k / 2) / factorial(k + shift));

function expectVolume(source, axis, a, b, expected) {
  const volume = volumeOf(revolutionOf(source, axis, a, b));
  expect(typeof volume === 'number' ? volume / expected : volume).toEqual(expect.closeTo(1, 7));
}

describe.each([
  [
    'textbook solids',
    [
      ['x', 'x', 0, 2, (8 * PI) / 3],
      ['sqrt(4-x^2)', 'x', -2, 2, (32 * PI) / 3],
      ['sin(x)', 'x', 0, PI, PI ** 2 / 2],
      ['sin(x)', 'y', 0, PI, 2 * PI ** 2],
      ['1-x^2', 'y', -1, 1, PI / 2],
      ['2', 'y', -1, 3, 18 * PI],
      ['sqrt(1-(x-2)^2)', 'y', 1, 3, 2 * PI ** 2],
      ['sqrt(2-x^2)', 'x', -SQRT2, SQRT2, (8 * SQRT2 * PI) / 3],
      ['sqrt(cos(x))', 'x', -PI / 2, PI / 2, 2 * PI],
      ['sqrt(x-x^2)', 'x', 0, 1, PI / 6],
      ['1/x', 'x', 1, 1000, 0.999 * PI],
      ['ln(x)', 'y', 1, E, (PI * (E ** 2 + 1)) / 2],
      ['x^2', 'y', -2, -1, 7.5 * PI],
    ],
  ],
  [
    'extreme sizes',
    [
      ['e^x', 'x', 0, 100, (PI * (E ** 200 - 1)) / 2],
      ['e^(-x)', 'x', 100, 1000, (PI * E ** -200) / 2],
      ['1/(1+e^x)', 'x', 0, 1000, PI * (log(2) - 0.5)],
      ['x-999999', 'x', 999999, 1e6, PI / 3],
      ['sin(100x)', 'x', 0, 10 * PI, 5 * PI ** 2],
      ['1/x', 'x', 1e-9, 1, PI * (1e9 - 1)],
    ],
  ],
  [
    'kinks, jumps and sign changes',
    [
      ['abs(x-0.3)', 'y', 0, 1, 2 * PI * (1 / 3 - 0.15 + 0.009)],
      ['min(x,1)', 'x', 0, 3, (7 * PI) / 3],
      ['sqrt(x^2-2x+1)', 'x', 0, 3, 3 * PI],
      ['floor(x)', 'x', 0, 3.5, 9.5 * PI],
      ['floor(x)', 'x', 0, 1000, (PI * 999 * 1000 * 1999) / 6],
      ['floor(x^2)', 'y', 0, 2, 6 * PI],
      ['mod(x,1)', 'x', -2, 3, (5 * PI) / 3],
      ['abs(x)/x', 'x', -1, 2, 3 * PI],
      ['sin(x)', 'y', 0, 2 * PI, 8 * PI ** 2],
      ['sin(x)', 'y', 0, 300 * PI, 2 * PI ** 2 * 300 ** 2],
    ],
  ],
  [
    'narrow spikes',
    [
      ['exp(-10000(x-0.123)^2)', 'x', -500, 500, PI * sqrt(PI / 20000)],
      ['exp(-10^14(x-0.123)^2)', 'y', -1, 1, 2 * PI * 0.123 * sqrt(PI) * 1e-7],
      ['x+exp(-10^8(x-0.7)^2)', 'y', 0, 1, 2 * PI * (1 / 3 + 0.7e-4 * sqrt(PI))],
      ['1/sqrt((x-0.3)^2+10^-12)', 'x', -0.7, 1.3, 2e6 * PI * Math.atan(1e6)],
      ['max(0,1-10^6abs(x-0.4))', 'x', 0, 1, (2e-6 * PI) / 3],
      ['sign(x-0.5)-sign(x-0.50001)', 'x', 0, 100, 4e-5 * PI],
    ],
  ],
  [
    'integrable singularities',
    [
      ['ln(x)', 'x', 0, 1, 2 * PI],
      ['ln(x)', 'y', 0, 1, PI / 2],
      ['ln(abs(x-1))', 'x', 0, 2, 4 * PI],
      ['ln(sin(x))', 'x', 0, PI, PI ** 2 * (log(2) ** 2 + PI ** 2 / 12)],
      ['x^(-1/4)', 'x', 0, 1, 2 * PI],
      ['x^(-1/3)', 'x', -1, 8, 9 * PI],
      ['x^(-0.49)', 'x', 0, 1, 50 * PI],
      ['ln(x)x^(-1/4)', 'x', 0, 1, 16 * PI],
      ['ln(1-x)(1-x)^(-1/4)', 'x', 0, 1, 16 * PI],
      ['abs(x-π)^(-1/4)', 'x', 0, 4, 2 * PI * (sqrt(PI) + sqrt(4 - PI))],
      ['1+abs(x-1)^(-0.45)', 'x', 0, 2, 2 * PI * (11 + 2 / 0.55)],
      ['(x-500)^(-1/3)', 'x', 499, 501, 6 * PI],
      ['(1-x^2)^(-1/4)', 'x', -1, 1, PI ** 2],
      ['tan(x)^(1/4)', 'x', 0, PI / 2, PI ** 2 / SQRT2],
      ['1/sqrt(1-x^2)', 'y', -1, 1, 2 * PI],
      ['1/x', 'y', 0, 1, 2 * PI],
      ['1/x', 'y', -1, 2, 6 * PI],
      ['x^(-3/2)', 'y', 0, 1, 4 * PI],
    ],
  ],
  [
    'removable points',
    [
      ['(x^2-1)/(x-1)', 'x', 0, 2, (26 * PI) / 3],
      ['(x^2-2x+1)/(x-1)^2', 'x', 0, 3, 3 * PI],
      ['sin(x)/x', 'y', -PI, PI, 4 * PI],
      ['sin(x)/x', 'x', -1, 1, 2 * PI * squareOfSeries(alternatingEven(1))],
      ['(1-cos(x))/x^2', 'x', -1, 1, 2 * PI * squareOfSeries(alternatingEven(2))],
      ['(x-sin(x))/x^3', 'x', 0, 1, PI * squareOfSeries(alternatingEven(3))],
      ['(e^x-1-x)/x^2', 'x', 0, 1, PI * squareOfSeries((k) => 1 / factorial(k + 2))],
      ['sin(x)^2/(1-cos(x))', 'x', -PI, PI, 3 * PI ** 2],
      ['x ln(x)', 'x', 0, 1, (2 * PI) / 27],
      ['e^(-1/x)/x', 'x', 0, 1, PI / (2 * E ** 2)],
    ],
  ],
  [
    'shells that overlap',
    [
      ['x', 'y', -1, 2, 6 * PI],
      ['x+1', 'y', -2, 2, 2 * PI * (14 / 3 + 5 / 6)],
      ['x-1', 'y', -1, 2, 2 * PI * (5 / 6 + 5 / 6)],
      ['x^2-1', 'y', -2, 1.5, 5 * PI],
      ['e^x', 'y', -2, 1, 2 * PI * (1 + 2 / E - 3 / E ** 2)],
    ],
  ],
])('%s', (_, cases) => {
  test.each(cases)('%s about %s on [%d, %d]', expectVolume);
});

test.each([
  ['1/x', 'x', -1, 1, 'divergent'],
  ['1/sqrt(x)', 'x', 0, 1, 'divergent'],
  ['abs(x-0.3)^(-1/2)', 'x', 0, 1, 'divergent'],
  ['1/sqrt(1-x^2)', 'x', -1, 1, 'divergent'],
  ['1/x^2', 'y', 0, 1, 'divergent'],
  ['1/(x+1)', 'y', -2, 3, 'divergent'],
  ['1/(x^2-2x+1)', 'x', 0, 3, 'divergent'],
  ['1/(x^2-2)', 'x', 0, 3, 'divergent'],
  ['1/(1-cos(x))', 'x', -1, 1, 'divergent'],
  ['1/(1-sin(x))', 'x', 0, 2, 'divergent'],
  ['1/ln(x)', 'y', 0.5, 2, 'divergent'],
  ['tan(x)', 'x', 0, PI / 2, 'divergent'],
  ['tan(x)', 'y', 0, PI / 2, 'divergent'],
  ['tan(x)', 'y', -PI / 2, 1, 'divergent'],
  ['tan(x)', 'x', -500, 500, 'divergent'],
  ['e^(1/x)', 'x', 0, 1, 'divergent'],
  ['1+10^-12/x', 'x', 0, 1, 'divergent'],
  ['100+abs(x-1)^(-1/2)', 'x', 0, 2, 'divergent'],
  ['x+10^-6/(x-1)', 'y', 0, 2, 'divergent'],
  ['sqrt(x)', 'x', -1, 1, 'undefined'],
  ['sqrt(x)', 'y', -1, 1, 'undefined'],
  ['sqrt(x)', 'x', -1e-9, 1, 'undefined'],
  ['ln(x)', 'x', -1e-9, 1, 'undefined'],
  ['sqrt((x-0.3)^2-10^-10)', 'x', -100, 100, 'undefined'],
  ['(-3)^x', 'x', 0, 2, 'undefined'],
  ['1/0', 'y', 0, 2, 'undefined'],
  ['1/sqrt(-x ln(x))', 'x', 0, 0.5, 'unsettled'],
  ['e^x', 'x', 0, 1000, 'unsettled'],
  ['sin(10^6x)', 'x', 0, 1000, 'unsettled'],
  ['1/(x-x)', 'x', 1, 3, 'unsettled'],
  ['0', 'x', 0, 1, 0],
  ['sin(x)^2+cos(x)^2-1', 'x', 0, 2, 0],
  ['x-x', 'y', -1, 1, 0],
])('%s about %s on [%d, %d] is %s', (source, axis, a, b, expected) => {
  expect(volumeOf(revolutionOf(source, axis, a, b))).toBe(expected);
});

const hundredths = (min, max) => fc.integer({ min, max }).map((count) => count / 100);

test('a power singularity anywhere converges exactly when its exponent says so', () => {
  const property = fc.property(
    fc.tuple(hundredths(-900, 900), hundredths(5, 99), hundredths(1, 500), hundredths(0, 500)),
    ([place, power, before, after]) => {
      const solid = [`abs(x-(${place}))^(-${power})`, 'x', place - before, place + after] as const;
      const rise = 1 - 2 * power;
      if (rise > 0) expectVolume(...solid, (PI * (before ** rise + after ** rise)) / rise);
      else expect(volumeOf(revolutionOf(...solid))).toBe('divergent');
    },
  );
  fc.assert(property, { seed: 4, numRuns: 60 });
});

test('a spike is counted wherever it is and however narrow', () => {
  const property = fc.property(hundredths(100, 900), fc.integer({ min: 1, max: 6 }), (place, k) => {
    const source = `2+sin(x)+10^${k}exp(-(10^${k}(x-${place}))^2)`;
    const underneath = 100 + Math.sin(10) - 10 * Math.cos(10);
    expectVolume(source, 'y', 0, 10, 2 * PI * (underneath + place * sqrt(PI)));
  });
  fc.assert(property, { seed: 4, numRuns: 20 });
});

test.each([
  ['x+1', 'x', 0, 2, 'π times the integral from 0 to 2 of (x + 1)^2 dx'],
  ['x+1', 'y', 0, 2, '2π times the integral from 0 to 2 of x·(x + 1) dx'],
  ['x-1', 'y', 0, 2, '2π times the integral from 0 to 2 of x·abs(x − 1) dx'],
  ['x^2', 'y', -2, -1, '2π times the integral from −2 to −1 of abs(x)·x^2 dx'],
  ['x', 'y', -1, 2, '2π times the integral from −1 to 2 of abs(x)·abs(x) dx'],
  ['1-x^2', 'y', -1, 1, '2π times the integral from 0 to 1 of x·(1 − x^2) dx'],
  ['2', 'y', -3, 1, '2π times the integral from −3 to 0 of abs(x)·2 dx'],
  ['e^x', 'y', -2, 1, '2π times the integral from 0 to 2 of r h(r) dr'],
])('%s about %s on [%d, %d] is written as %s', (source, axis, from, to, expected) => {
  const [curve, a, b] = [source, from, to].map(
    (text) => parseFormula(`${text}`, 'explicit2d').tree!,
  );
  const integral = volumeIntegral(revolutionOf(source, axis, from, to), { curve, a, b });
  expect(integralText(integral)).toBe(expected);
});

test('only a true fraction of π or π² is named as one', () => {
  const named = [(8 * PI) / 3, PI ** 2 / 2, 18 * PI, PI].map((value) =>
    toText(multipleOfPi(value)!),
  );
  expect(named).toEqual(['8π/3', 'π^2/2', '18π', 'π']);
  expect([0, 8.37758, PI * E, PI * log(2), 1e-30].map(multipleOfPi)).toEqual(Array(5).fill(null));
});
