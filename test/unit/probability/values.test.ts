import { formatProbability } from '@/services/probability/chance';
import { hasFaultyField, readField } from '@/services/probability/fields';
import { rangeOf } from '@/services/probability/range';
import {
  insideRange,
  outsideRange,
  probabilityOf,
  statisticsOf,
} from '@/services/probability/summary';

import cases from '../../cases/probability.json';
import { typedIn } from './typing';

test.each(cases)('case %j', ({ type, probability, ...fields }) => {
  const dist = typedIn(fields);
  expect(dist.type).toBe(type);
  const error = Math.abs(probabilityOf(dist, rangeOf(dist)!) - probability);
  expect(error).toBeLessThanOrEqual(1e-10 * probability);
});

test.each([
  [{ n: 10, p: 0.5, a: 4.5, b: 5.5 }, 'P(4.5 ≤ X ≤ 5.5)', '0.2461'],
  [{ n: 10, p: 0.5, a: 4.2, b: 4.8 }, 'P(4.2 ≤ X ≤ 4.8)', '0'],
  [{ n: 10, p: 0.5, a: 11 }, 'P(X ≥ 11)', '0'],
  [{ n: 10, p: 0.5, b: -0.5 }, 'P(X ≤ −0.5)', '0'],
  [{ n: 10, p: 0.5, a: '10^300', b: -3 }, 'P(−3 ≤ X ≤ a)', '1'],
  [{ n: 6, p: 0.5, a: 6, b: 6 }, 'P(X = 6)', '0.01563'],
  [{ n: 22, p: 0.3, b: 21 }, 'P(X ≤ 21)', '> 0.9999'],
  [{ n: 1000, p: 0.5, a: 1000 }, 'P(X ≥ 1000)', '< 10⁻³⁰⁰'],
  [{ n: 1000, p: 0.5, a: 999 }, 'P(X ≥ 999)', '9.342×10⁻²⁹⁹'],
  [{ n: 1000, p: 0.01, a: 1000 }, 'P(X ≥ 1000)', '< 10⁻³⁰⁰'],
  [{ n: 7, p: 0, b: 3 }, 'P(X ≤ 3)', '1'],
  [{ n: 7, p: 0, a: 1 }, 'P(X ≥ 1)', '0'],
  [{ n: 7, p: '1e-300', b: 3 }, 'P(X ≤ 3)', '> 0.9999'],
  [{ n: 7, p: '1e-300', a: 1 }, 'P(X ≥ 1)', '7.000×10⁻³⁰⁰'],
  [{ n: 1, p: '10^-300', a: 1 }, 'P(X ≥ 1)', '1.000×10⁻³⁰⁰'],
  [{ n: 10, p: '1-10^-15', b: 0 }, 'P(X ≤ 0)', '1.000×10⁻¹⁵⁰'],
  [{ n: 5, p: '0.7+0.2+0.1', a: 5 }, 'P(X ≥ 5)', '1'],
  [{ n: 435, p: 1, b: '4.35×100' }, 'P(X ≤ 435)', '1'],
  [{ a: 0 }, 'P(X ≥ 0)', '0.5000'],
  [{ a: 1, b: -1 }, 'P(−1 ≤ X ≤ 1)', '0.6827'],
  [{ a: '0.1+0.2', b: 0.3 }, 'P(X = 0.3)', '0'],
  [{ a: 1, b: '1.000000000000001' }, 'P(1 ≤ X ≤ b)', '2.420×10⁻¹⁶'],
  [{ a: 0, b: '10^-200' }, 'P(0 ≤ X ≤ b)', '3.989×10⁻²⁰¹'],
  [{ a: 37 }, 'P(X ≥ 37)', '5.726×10⁻³⁰⁰'],
  [{ a: 1000 }, 'P(X ≥ 1000)', '< 10⁻³⁰⁰'],
  [{ a: -1000, b: 1000 }, 'P(−1000 ≤ X ≤ 1000)', '> 0.9999'],
  [{ sigma: '1e-300', a: '1e300' }, 'P(X ≥ a)', '< 10⁻³⁰⁰'],
  [{ sigma: '1e-300', a: '-1e300', b: '1e300' }, 'P(a ≤ X ≤ b)', '> 0.9999'],
  [{ mu: '-1e308', sigma: '1e308', b: '1e308' }, 'P(X ≤ b)', '0.9772'],
  [{ mu: '1e12', sigma: 0.001, b: '1000000000000.001' }, 'P(X ≤ b)', '0.8413'],
])('%j gives %s as %s', (fields, name, text) => {
  const dist = typedIn(fields);
  expect(hasFaultyField(dist)).toBe(false);
  expect(insideRange(dist)).toEqual({ name, text });
});

test.each([
  [0.99994, '0.9999'],
  [0.99995, '> 0.9999'],
  [0.099996, '0.1000'],
  [0.000099996, '0.0001000'],
  [0.00009999, '9.999×10⁻⁵'],
  [9.9999e-301, '< 10⁻³⁰⁰'],
])('%d is written %s', (probability, text) => {
  expect(formatProbability(probability)).toBe(text);
});

test.each([
  [{ n: 15, p: 0.35 }, ['5.25', '3.4125', '1.847']],
  [{ n: 60, p: '1/6' }, ['10', '8.333', '2.887']],
  [{ n: 7, p: 1 }, ['7', '0', '0']],
  [{ mu: 100, sigma: 15, a: 130 }, ['225', '2', null]],
  [{ mu: -10, sigma: 0.1, a: -10.2, b: -10 }, ['0.01', '−2', '0']],
  [{ sigma: '1e-200', b: '-1e200' }, ['1×10⁻⁴⁰⁰', null, '−1×10⁴⁰⁰']],
])('%j has the statistics %j', (fields, texts) => {
  expect(statisticsOf(typedIn(fields)).map(({ text }) => text)).toEqual(texts);
});

test('the tails outside a binomial range leave out its ends', () => {
  expect(outsideRange(typedIn({ n: 4, p: 0.5, a: 1, b: 2.5 }))).toEqual([
    { name: 'P(X < 1)', text: '0.06250' },
    { name: 'P(X > 2.5)', text: '0.3125' },
  ]);
});

test.each([
  ['p', ' 0,25 ', 0.25],
  ['p', '7 %', 0.07],
  ['p', '¼', 0.25],
  ['p', '1/6', 1 / 6],
  ['n', '10^3', 1000],
  ['sigma', '√2', Math.SQRT2],
  ['mu', '(-8)^(1/3)', -2],
  ['mu', 'sin(π)', 0],
  ['mu', 'ln(8)/ln(2)', 3],
  ['a', '−∞', null],
  ['b', ' Inf', null],
  ['b', '  ', null],
] as const)('%s typed as "%s" is %s', (name, text, value) => {
  expect(readField(name, text)).toEqual({ value, error: null });
});

test.each([
  ['n', ['0', '1001', '2.5', ''], 'n must be a whole number from 1 to 1000'],
  ['p', ['-0.1', '1.01', '120%', ''], 'p must be a number from 0 to 1'],
  [
    'p',
    ['1-10^-20', '1-e^-50', `0.${'9'.repeat(40)}`],
    'This needs more than 15 significant figures',
  ],
  ['p', ['10^-400', '1e-400', '1-10^-400', 'exp(-1000)'], 'Numbers below 10⁻³⁰⁷ are too small'],
  ['mu', [''], 'μ must be a number'],
  ['mu', ['10^20+1'], 'This needs more than 15 significant figures'],
  ['sigma', ['0', '-1', '0.1+0.2-0.3'], 'σ must be a number greater than 0'],
  ['a', ['1/0', '√(-1)', '10^400'], 'This has no finite real value'],
  ['b', ['q'], "Unknown symbol 'q'"],
] as const)('%s refuses %j and keeps its last value', (name, texts, error) => {
  for (const text of texts) {
    expect(readField(name, text)).toEqual({ value: null, error });
    const { typed, ...numbers } = typedIn({ [name]: text });
    expect(typed).toHaveProperty(name, text);
    expect(numbers).toMatchObject(
      numbers.type === 'binomial' ? { n: 20, p: 0.4 } : { mu: 0, sigma: 1, a: null, b: null },
    );
  }
});
