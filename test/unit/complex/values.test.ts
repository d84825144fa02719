import { cartesianEquation, complexEquation } from '@/services/complex/modes/locus';
import { wholePower } from '@/services/complex/modes/power';
import { rootsOfUnity } from '@/services/complex/modes/rootsOfUnity';
import { areEqual } from '@/services/complex/value';
import { dragText } from '@/services/complex/writing/dragText';
import { degreesSuggestion, polarSpellingOf } from '@/services/complex/writing/typedForms';
import { hasDecimals, styleFor } from '@/services/complex/writing/writeValue';
import { parseFormula } from '@/services/formula/parse';
import { phraseText } from '@/services/formula/typeset/phrase';

import cases from '../../cases/complex.json';
import { calculate, formsOf, outcomeOf, RADIANS, treeOf, valueOf } from '../../support/complex';

const OPERATOR_BY_SIGN = { '+': 'add', '−': 'subtract', '×': 'multiply', '÷': 'divide' } as const;
const unspaced = (text: string) => text.replace(/ /g, '');
const styleOf = (...texts: string[]) => styleFor(RADIANS, texts.map(treeOf).some(hasDecimals));

test.each(cases.filter(({ message }) => !message))('($z1) $op ($z2)', (expected) => {
  const value = calculate(
    valueOf(expected.z1),
    OPERATOR_BY_SIGN[expected.op],
    valueOf(expected.z2),
  ).value!;
  for (const [name, number] of Object.entries({
    re: value.re,
    im: value.im,
    modulus: value.modulus,
    arg: value.angle,
  })) {
    expect(Math.abs(number.value - expected[name])).toBeLessThanOrEqual(
      1e-9 * Math.abs(expected[name]),
    );
  }
  const [rect, polar] = formsOf(value, styleOf(expected.z1, expected.z2)).map(unspaced);
  if (expected.exactRect) expect(rect).toBe(unspaced(expected.exactRect));
  else expect(rect).toMatch(/^≈/);
  if (expected.exactPolar) expect(polar).toBe(unspaced(expected.exactPolar));
  if (expected.arg === null) expect(polar).toBe('0');
});

test.each(cases.filter(({ message }) => message))(
  '($z1) $op ($z2) says $message',
  ({ z1, op, z2, message }) => {
    const said =
      parseFormula(z1, 'complex').error?.message ??
      outcomeOf(z1).fault ??
      calculate(valueOf(z1), OPERATOR_BY_SIGN[op], valueOf(z2)).fault;
    expect(said).toBe(message);
  },
);

test.each([
  ['√3/2+i/2', '√3/2 + (1/2)i', '1 ∠ π/6'],
  ['(1+i)^5', '−4 − 4i', '4√2 ∠ −3π/4'],
  ['√(-12)', '0 + 2√3i', '2√3 ∠ π/2'],
  ['√(3+4i)', '2 + i', '√5 ∠ ≈0.4636'],
  ['√(-5-12i)', '2 − 3i', '√13 ∠ ≈−0.9828'],
  ['(-8)^(1/3)', '1 + √3i', '2 ∠ π/3'],
  ['√i', '√2/2 + (√2/2)i', '1 ∠ π/4'],
  ['1+cis(30°)', '(2 + √3)/2 + (1/2)i', '(√2 + √6)/2 ∠ π/12'],
  ['1+(√2-1)i', '1 + (√2 − 1)i', '≈1.082 ∠ π/8'],
  ['2∠50°+3∠50°', '≈3.214 + 3.83i', '5 ∠ 5π/18'],
  ['(1∠20°)^3', '1/2 + (√3/2)i', '1 ∠ π/3'],
  ['2(cos 40°+i sin 40°)', '≈1.532 + 1.286i', '2 ∠ 2π/9'],
  ['1/(1+√2+√3)', '(2 + √2 − √6)/4 + 0i', '(2 + √2 − √6)/4 ∠ 0'],
  ['ln(-1)', '0 + πi', 'π ∠ π/2'],
  ['e^(1+iπ)', '−e + 0i', 'e ∠ π'],
  ['|3-4j|+arg(i)i', '5 + (π/2)i', '≈5.241 ∠ ≈0.3044'],
  ['log(1000)+asin(1/2)i', '3 + (π/6)i', '≈3.045 ∠ ≈0.1728'],
  ['i^i', '≈0.2079 + 0i', '≈0.2079 ∠ 0'],
  ['2<60 deg', '1 + √3i', '2 ∠ π/3'],
  [`${'√'.repeat(120)}(2+i)`, '≈1 + (3.488×10^-37)i', '≈1 ∠ ≈3.488×10^-37'],
  ['2∠1', '≈1.081 + 1.683i', '2 ∠ 1'],
  ['i^(10^30+1)', '0 + i', '1 ∠ π/2'],
  ['1.41421356237', '1.41421356237 + 0i', '1.41421356237 ∠ 0'],
  ['(√2-1)^40', '≈4.886×10^-16 + 0i', '≈4.886×10^-16 ∠ 0'],
  ['(1+10^-20)^(10^20)', '≈2.718 + 0i', '≈2.718 ∠ 0'],
  ['-2.5e-9i', '0 − (2.5×10^-9)i', '2.5×10^-9 ∠ −π/2'],
  ['sin(1)+10^-20-sin(1)', '≈0 + 0i', '≈0'],
])('%s is %s and %s', (text, rect, polar) => {
  expect(formsOf(valueOf(text), styleOf(text))).toEqual([rect, polar]);
});

test.each([
  ['10^-200×10^-200', 'Too small'],
  ['e^-1000', 'Too small'],
  ['10^200×10^200', 'Too large'],
  ['1e999999999999', 'Too large'],
  ['tan(90°)', 'Undefined'],
  ['ln(0)', 'Undefined'],
  ['arg(0)', 'Undefined'],
  ['floor(i)', 'Undefined'],
  ['1/(1∠10°+1∠130°+1∠250°)', 'Division by zero'],
  ['1/(ln(6)-ln(2)-ln(3))', 'Division by zero'],
  ['1/(cosh(2+i)^2-sinh(2+i)^2-1)', 'Division by zero'],
])('%s says %s', (text, fault) => {
  expect(outcomeOf(text).fault).toBe(fault);
});

test('angles follow the unit and the range', () => {
  const degrees = styleFor({ angleUnit: 'degrees', argumentRange: 'positive' });
  expect(formsOf(valueOf('1-i'), degrees)[1]).toBe('√2 ∠ 315°');
  expect(formsOf(valueOf('3-4i'), degrees)[1]).toBe('5 ∠ ≈306.9°');
  expect(formsOf(valueOf('1-i'), { ...RADIANS, argumentRange: 'positive' })[1]).toBe('√2 ∠ 7π/4');
});

test.each([
  ['2+i', '−1−1.5i'],
  ['2∠60°', '2∠−120°'],
  ['2cis(π/3)', '2cis(−2π/3)'],
  ['e^(iπ/3)', '2e^(−i2π/3)'],
])('dragging %s gives %s', (typed, dragged) => {
  expect(dragText({ x: -1.02, y: -1.7 }, 1 / 40, polarSpellingOf(treeOf(typed)), RADIANS)).toBe(
    dragged,
  );
  expect(valueOf(dragged).re.value).toBe(-1);
});

test.each([
  ['2∠60', '2∠60°'],
  ['cis(-45)+1', 'cis(-45°)+1'],
  ['2∠60°', undefined],
  ['2∠1.5', undefined],
  ['2∠11π/6', undefined],
])('%s is offered as %s', (typed, offered) => {
  expect(degreesSuggestion(typed)?.text).toBe(offered);
});

test('an ordered pair is not taken for a decimal', () => {
  expect(parseFormula('(3,4)', 'complex').error?.message).toBe(
    '(3,4) is ambiguous: write 3+4i or 3.4',
  );
});

test('whole powers', () => {
  expect(formsOf(wholePower(valueOf('1+i'), 8).value!)).toEqual(['16 + 0i', '16 ∠ 0']);
  expect(formsOf(wholePower(valueOf('2+i'), -2).value!)[0]).toBe('3/25 − (4/25)i');
  expect([2, 0, -1].map((k) => wholePower(valueOf('0'), k).fault)).toEqual([
    null,
    'Undefined',
    'Undefined',
  ]);
});

test('the cube roots of unity', () => {
  expect(rootsOfUnity(3).map((root) => formsOf(root))).toEqual([
    ['1 + 0i', '1 ∠ 0'],
    ['−1/2 + (√3/2)i', '1 ∠ 2π/3'],
    ['−1/2 − (√3/2)i', '1 ∠ −2π/3'],
  ]);
});

test('the equations of a locus', () => {
  const radius = valueOf('√5').re;
  const equations = [complexEquation, cartesianEquation].map((write) =>
    phraseText(write(valueOf('-1+2i'), radius, RADIANS)),
  );
  expect(equations).toEqual(['|z − (−1 + 2i)| = √5', '(x + 1)^2 + (y − 2)^2 = 5']);
});

test.each([
  ['2∠60°', '1+√3i', true],
  ['sin(1)^2+cos(1)^2', '1', true],
  ['10^15', '10^15+1', false],
])('areEqual(%s, %s) is %s', (first, second, expected) => {
  expect(areEqual(valueOf(first), valueOf(second))).toBe(expected);
});
