import fc from 'fast-check';

import { derivativeOf } from '@/services/formula/derivative/derivativeOf';
import { toText } from '@/services/formula/toText';

import { compiled } from '../../support/formulas';
import { realTrees } from '../../support/randomTrees';
import { treeOf } from '../../support/trees';

const derive = (text: string) => derivativeOf(treeOf(text));

test.each([
  ['x^3-3x', '3x^2 − 3'],
  ['7', '0'],
  ['x^3/3-x^2/4+x', 'x^2 − x/2 + 1'],
  ['0.3x^2+2.5e-3x', '0.6x + 0.0025'],
  ['(x+1)(x-2)', '2x − 1'],
  ['(x^2+1)^5', '10x(x^2 + 1)^4'],
  ['1/x', '−1/x^2'],
  ['(x-1)/(x+1)', '2/(x + 1)^2'],
  ['x/(x^2+1)', '(1 − x^2)/(x^2 + 1)^2'],
  ['x^(1/3)', '1/(3x^(2/3))'],
  ['cbrt(x)', '1/(3x^(2/3))'],
  ['x^1.2', '1.2x^0.2'],
  ['x^π', 'πx^(π − 1)'],
  ['sqrt(4-x^2)', '−x/√(4 − x^2)'],
  ['x/sqrt(x^2+1)', '1/(x^2 + 1)^(3/2)'],
  ['e^(-x^2)', '−2x e^(−x^2)'],
  ['x/e^x', '(1 − x)/e^x'],
  ['2^x', '2^x ln(2)'],
  ['x^x', 'x^x(1 + ln(x))'],
  ['x ln(x)-x', 'ln(x)'],
  ['log(x)', '1/(x ln(10))'],
  ['log2(3x)', '1/(x ln(2))'],
  ['sin(x°)', 'πcos(x°)/180'],
  ['sin(x)^2', '2sin(x)cos(x)'],
  ['sin(x)^2+cos(x)^2', '0'],
  ['sin(x)/x^2', '(x cos(x) − 2sin(x))/x^3'],
  ['atan(x/2)', '2/(x^2 + 4)'],
  ['tanh(x)', '1/cosh(x)^2'],
  ['x abs(x)', '2abs(x)'],
  ['floor(2.5)x', 'floor(2.5)'],
])('the derivative of %s reads %s', (formula, text) => {
  expect(derive(formula)).toEqual({ text });
});

test('an odd root keeps both sides of 0, and a decimal power keeps one', () => {
  expect(compiled(derive('x^(1/3)').text!)(-8)).toBeCloseTo(1 / 12, 12);
  expect(compiled(derive('x^(2/3)').text!)(-8)).toBeCloseTo(-1 / 3, 12);
  expect(compiled(derive('x^1.2').text!)(-8)).toBeNaN();
});

test.each(['floor(x)', 'x+ceil(2x)', 'round(x)', 'sign(x)', 'mod(x,2)'])('%s has none', (text) => {
  expect(derive(text).refusal).toMatch(/no derivative to give, because \w+ jumps/);
});

test.each([
  'sin('.repeat(39) + 'x' + ')'.repeat(39),
  'x^'.repeat(99) + 'x',
  'x/(1+'.repeat(33) + 'x' + ')'.repeat(33),
  `max(${Array.from({ length: 45 }, (_, k) => `${k}x`)})`,
])('a derivative past the length limit is refused: %s', (text) => {
  expect(derive(text).refusal).toBe('The derivative would be longer than 200 characters');
});

test('derivatives agree with finite differences', () => {
  const formulas = realTrees
    .map((tree) => toText(tree).replace(/y/g, 'x'))
    .filter((text) => text.length <= 200);
  let compared = 0;
  fc.assert(
    fc.property(formulas, (formula) => {
      const { text } = derive(formula);
      if (text === undefined) return;
      const [f, derivative] = [compiled(formula), compiled(text)];
      for (const x of [-2.713, -0.837, -0.291, 0.377, 0.913, 1.618, 3.347]) {
        const slopeOver = (h: number) => (f(x + h) - f(x - h)) / (2 * h);
        const slope = slopeOver(1e-5);
        const tolerance = 1e-5 * (1 + Math.abs(slope));
        const isSettled = Math.abs(f(x)) < 1e4 && Math.abs(slopeOver(1e-4) - slope) < tolerance;
        // 0/0 is left as a gap: in an overflow, or where a corner never ends, as in min(x, x).
        const isDegenerate = slope === 0 || /min|max|abs/.test(formula);
        if (!isSettled || (isDegenerate && !Number.isFinite(derivative(x)))) continue;
        expect(Math.abs(derivative(x) - slope)).toBeLessThan(tolerance);
        compared++;
      }
    }),
    { seed: 11, numRuns: 800 },
  );
  expect(compared).toBeGreaterThan(2000);
});
