import fc from 'fast-check';
import { evaluate } from 'mathjs/number';

import { compile } from '@/services/formula/evaluation/compile';
import { parseFormula } from '@/services/formula/parse';
import { toText } from '@/services/formula/toText';
import { childrenOf, type Tree } from '@/services/formula/tree';
import { layoutTree } from '@/services/formula/typeset/layoutTree';

import { realTrees } from '../../support/randomTrees';

const RUNS = { seed: 2, numRuns: 1500 };
const coordinate = fc.integer({ min: -4000, max: 4000 }).map((value) => value / 1000 + 0.000137);

const MATHJS_NAMES: Record<string, string> = { ln: 'log', log: 'log10' };

/** The exponent's text, if it is written as a fraction of integers with an odd denominator. */
const oddFraction = (tree: Tree) =>
  toText(tree)
    .replace(/[−()]/g, '')
    .match(/^\d+\/(\d*[13579])$/);

/** One node in mathjs's spelling, with a and b for its parts. */
function inMathjs(tree: Tree) {
  switch (tree.type) {
    case 'number':
      return tree.digits;
    case 'symbol':
      return tree.name;
    case 'negate':
      return '-a';
    case 'degrees':
      return 'pi / 180 * a';
    case 'call':
      return `${MATHJS_NAMES[tree.name] ?? tree.name}(${['a', 'b'].slice(0, tree.args.length)})`;
    case 'binary': {
      const root = tree.operator === '^' && oddFraction(tree.right)?.[1];
      return root ? `sign(a) ^ round(b * ${root}) * abs(a) ^ b` : `a ${tree.operator} b`;
    }
  }
}

/** Skips inputs on which rounding decides the answer: overflow, and the very edge of a step. */
function mathjsValue(tree: Tree, x: number, y: number): number {
  const [a = 0, b = 1] = childrenOf(tree).map((child) => mathjsValue(child, x, y));
  if (Number.isNaN(a + b)) return NaN;
  const isStep = tree.type === 'call' && ['floor', 'ceil', 'mod'].includes(tree.name);
  fc.pre(!isStep || Math.abs(a / b - Math.round(a / b)) > 1e-9);
  const value = evaluate(inMathjs(tree), { a, b, x, y });
  fc.pre(!(Math.abs(value) > 1e6));
  return value;
}

function expectSame(actual: number, expected: number) {
  if (Number.isFinite(expected))
    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(1e-7 * (1 + Math.abs(expected)));
  else expect(Number.isFinite(actual)).toBe(false);
}

test('points, rows and grids agree with mathjs', () => {
  const agrees = fc.property(realTrees, coordinate, coordinate, (tree, x, y) => {
    const expected = mathjsValue(tree, x, y);
    const formula = compile(tree);
    expectSame(formula(x, y), expected);
    expectSame(formula.grid(Float64Array.of(1, x, 2), Float64Array.of(3, y))[4], expected);
    expectSame(formula.points(Float64Array.of(1, x), y)[1], expected);
  });
  fc.assert(agrees, RUNS);
});

test('bounds hold every value inside them, and "unbroken" means no gap', () => {
  const holds = fc.property(realTrees, coordinate, coordinate, coordinate, (tree, x, y, size) => {
    const value = mathjsValue(tree, x, y);
    const reach = Math.abs(size) / 4;
    const { low, high, unbroken } = compile(tree).enclose(
      x - reach,
      x + reach / 2,
      y - reach / 3,
      y + reach,
    );
    if (Number.isNaN(value)) expect(unbroken).toBe(false);
    else expectSame(Math.min(Math.max(value, low), high), value);
  });
  fc.assert(holds, RUNS);
});

test('a formula written out parses back to the same value', () => {
  const survives = fc.property(realTrees, coordinate, coordinate, (tree, x, y) => {
    const text = toText(tree);
    const { compiled, error } = parseFormula(text, 'surface3d');
    expect({ text, error }).toEqual({ text, error: null });
    expectSame(compiled!(x, y), mathjsValue(tree, x, y));
  });
  fc.assert(survives, RUNS);
});

test('any text gives a formula or a message that points into it', () => {
  const pieces = [
    ...'xyzie0129.,+-*/^()[]{}|=°∠√π²⁻¹½ !_"\';:<',
    'sin',
    'log',
    'max',
    'mod',
    'cis',
    'f(x)',
    'e-',
    '**',
  ];
  const texts = fc.oneof(
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 9 }),
    fc.string({ unit: 'binary', maxLength: 220, size: 'max' }),
    fc
      .string({ unit: fc.constantFrom(...pieces), maxLength: 3 })
      .map((text) => `${text.repeat(199).slice(0, 199)}x`),
  );
  const kinds = fc.constantFrom('surface3d', 'explicit2d', 'implicit2d', 'constant', 'complex');
  const isAnswered = fc.property(texts, kinds, (text, kind) => {
    const { ok, error, tree } = parseFormula(text, kind);
    expect(ok).toBe(error === null);
    if (tree) expect(layoutTree(tree).width).toBeGreaterThan(0);
    if (error) expect(error.position >= 0 && error.position <= text.length).toBe(true);
  });
  fc.assert(isAnswered, { seed: 2, numRuns: 6000 });
});
