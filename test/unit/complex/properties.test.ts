import { Complex } from 'complex.js';
import fc from 'fast-check';

import { buildWorking } from '@/services/complex/modes/operators';
import { deMoivre, wholePower } from '@/services/complex/modes/power';
import { areProvedEqual } from '@/services/complex/real';
import type { ComplexValue } from '@/services/complex/value';
import { textToReuse } from '@/services/complex/writing/typedForms';
import type { WorkingSection } from '@/services/complex/writing/working';
import { styleFor } from '@/services/complex/writing/writeValue';
import { COMPLEX_OPERATORS } from '@/services/expression/complex';
import { OPERATOR_SIGNS } from '@/services/expression/describe';
import { childrenOf, type Tree } from '@/services/formula/tree';

import { calculate, formsOf, valueOf } from '../../support/complex';

const RUNS = { seed: 3, numRuns: 600 };
const METHODS = {
  add: 'add',
  subtract: 'sub',
  multiply: 'mul',
  divide: 'div',
  '+': 'add',
  '-': 'sub',
  '*': 'mul',
  '/': 'div',
  '^': 'pow',
};

const whole = fc.integer({ min: -9, max: 9 });
const positive = fc.integer({ min: 1, max: 12 });

/** An operand as typed, with its value from plain floating-point arithmetic. */
const operands = fc.tuple(whole, whole, positive, positive).chain(([a, b, m, n]) =>
  fc.constantFrom(
    { text: `${a}+(${b})i`, float: new Complex(a, b) },
    { text: `${a}/${m}+(${b}/${n})i`, float: new Complex(a / m, b / n) },
    { text: `${a / 10}+(${b / 4})i`, float: new Complex(a / 10, b / 4) },
    { text: `${a}√${m}+(${b}+√${n})i`, float: new Complex(a * Math.sqrt(m), b + Math.sqrt(n)) },
    { text: `${m}∠${a * n * 5}°`, float: new Complex({ abs: m, arg: (a * n * Math.PI) / 36 }) },
    {
      text: `√${m}e^(${a}iπ/${n})`,
      float: new Complex({ abs: Math.sqrt(m), arg: (a * Math.PI) / n }),
    },
    { text: `(${m}+(${b})i)^(${a}/2)`, float: new Complex(m, b).pow(a / 2) },
    { text: `ln(${m})+sin(${a}+i)`, float: new Complex(a, 1).sin().add(Math.log(m)) },
  ),
);

const styles = fc
  .tuple(fc.constantFrom('radians', 'degrees'), fc.constantFrom('signed', 'positive'), fc.boolean())
  .map(([angleUnit, argumentRange, decimals]) => styleFor({ angleUnit, argumentRange }, decimals));

const calculations = fc
  .tuple(
    operands,
    fc.constantFrom(...COMPLEX_OPERATORS),
    operands.filter(({ float }) => float.abs() > 0),
  )
  .map(([first, operator, second]) => {
    const [z1, z2] = [valueOf(first.text), valueOf(second.text)];
    const text = `(${first.text})${OPERATOR_SIGNS[operator]}(${second.text})`;
    const float: Complex = first.float[METHODS[operator]](second.float);
    return {
      operator,
      z1,
      z2,
      result: calculate(z1, operator, z2).value!,
      float,
      text,
      [fc.toStringMethod]: () => text,
    };
  });

const floatOf = ({ re, im }: ComplexValue) => new Complex(re.value, im.value);

function expectNear(actual: Complex, expected: Complex, tolerance = 1e-10 * (1 + expected.abs())) {
  expect(actual.sub(expected).abs()).toBeLessThanOrEqual(tolerance);
}

/** A written formula's value by complex.js alone, with its `nudged` number off by half a last figure. */
function plainValue(tree: Tree, nudged?: Tree): Complex {
  if (tree === nudged) return plainValue(tree).mul(1.0005);
  const [a, b] = childrenOf(tree).map((child) => plainValue(child, nudged));
  switch (tree.type) {
    case 'number':
      return new Complex(Number(tree.digits));
    case 'symbol':
      return { pi: Complex.PI, e: Complex.E, i: Complex.I }[tree.name];
    case 'negate':
      return a.neg();
    case 'degrees':
      return a.mul(Math.PI / 180);
    case 'call':
      return a[tree.name]();
    case 'binary':
      return tree.operator === '∠' ? a.mul(b.mul(Complex.I).exp()) : a[METHODS[tree.operator]](b);
  }
}

const roundedIn = (tree: Tree): Tree[] =>
  tree.isRounded ? [tree] : childrenOf(tree).flatMap(roundedIn);
const largestIn = (tree: Tree): number =>
  Math.max(plainValue(tree).abs(), ...childrenOf(tree).map(largestIn));

/** What its rounded numbers allow, on top of the floating-point error of checking it. */
function leewayOf(tree: Tree) {
  const shifts = roundedIn(tree).map((node) => plainValue(tree, node).sub(plainValue(tree)).abs());
  return shifts.reduce((sum, shift) => sum + shift, 1e-12 * largestIn(tree));
}

function expectTrue(sections: WorkingSection[]) {
  for (const { steps } of sections.flatMap(({ chains }) => chains)) {
    const last = steps.at(-1)!;
    for (const step of steps)
      expectNear(plainValue(step), plainValue(last), leewayOf(step) + leewayOf(last));
  }
}

test('both forms agree with floating-point arithmetic', () => {
  const agrees = fc.property(calculations, ({ result, float }) => {
    expectNear(floatOf(result), float);
    expectNear(new Complex({ abs: result.modulus.value, arg: result.angle.value }), float);
    expect(result.angle.value > -Math.PI && result.angle.value <= Math.PI).toBe(true);
  });
  fc.assert(agrees, RUNS);
});

test('(z₁ ÷ z₂) × z₂ is z₁', () => {
  const returns = fc.property(calculations, ({ z1, z2 }) => {
    const back = calculate(calculate(z1, 'divide', z2).value!, 'multiply', z2).value!;
    expectNear(floatOf(back), floatOf(z1));
    expect(calculate(back, 'subtract', z1).value!.modulus.value).toBe(0);
  });
  fc.assert(returns, RUNS);
});

test('every exact value shown parses back to itself, and none is written badly', () => {
  const parsesBack = fc.property(calculations, styles, ({ result }, style) => {
    const [rect, polar] = formsOf(result, style);
    expect(`${rect}, ${polar}`).not.toMatch(/−0(?![.\d])|[+−] −|(?<![\d.])1i|NaN|Infinity/);
    const parts = [
      [rect, 're'],
      [rect, 'im'],
      [polar, 'modulus'],
      [polar, 'angle'],
    ];
    const changed = parts.filter(
      ([text, part]) => !text.includes('≈') && !areProvedEqual(valueOf(text)[part], result[part]),
    );
    expect(changed).toEqual([]);
  });
  fc.assert(parsesBack, RUNS);
});

test('a result used as z₁ loses nothing', () => {
  const carries = fc.property(
    calculations,
    styles,
    fc.boolean(),
    ({ result, text }, style, prefersPolar) => {
      const reused = valueOf(textToReuse(result, text, prefersPolar, style));
      expect(calculate(reused, 'subtract', result).value!.modulus.value).toBe(0);
    },
  );
  fc.assert(carries, RUNS);
});

test('each line of working is true', () => {
  const isTrue = fc.property(
    calculations,
    styles,
    fc.integer({ min: -10, max: 10 }),
    (calculation, style, k) => {
      const working = buildWorking(calculation, style);
      expectTrue(working);
      expectNear(
        plainValue(working.find(({ isStacked }) => isStacked)!.chains[0].steps.at(-1)!),
        calculation.float,
        1e-3 * calculation.float.abs() + 1e-9,
      );
      expectTrue(deMoivre(calculation.z2, k, wholePower(calculation.z2, k).value!, style));
    },
  );
  fc.assert(isTrue, RUNS);
});
