import { readLocusField } from '@/services/complex/modes/locusFields';
import { parseFormula } from '@/services/formula/parse';
import { readNumber } from '@/services/formula/readNumber';
import { readExactly } from '@/services/probability/readExactly';

function readLocusNumber(source: string) {
  const { value, error } = readLocusField(parseFormula(source, 'constant'), 'r');
  return { value: value && value.value, error };
}

describe.each([
  ['domain', readNumber],
  ['locus', readLocusNumber],
  ['probability', readExactly],
])('a %s field', (_, readField) => {
  test.each([
    ['floor(4.35*100)', 435],
    ['mod(0.3,0.1)', 0],
    ['√(0.3-0.1-0.2)', 0],
    ['sin(π)', 0],
  ])('evaluates %s without rounding error', (source, expected) => {
    expect(readField(source)).toEqual({ value: expected, error: null });
  });

  test.each([
    ['cbrt(-8)', -2],
    ['abs(1+cbrt(-8))', 1],
    ['(-27)^(2/3)', 9],
    ['(-32)^(-1/5)', -0.5],
  ])('takes the real odd root in %s', (source, expected) => {
    expect(readField(source)).toEqual({ value: expected, error: null });
  });

  test.each(['tan(90°)', '1/sin(π)', '√(-4)^2', 'ln(0)'])('rejects %s', (source) => {
    expect(readField(source)).toEqual({ value: null, error: 'This has no finite real value' });
  });

  test('rejects a fraction character after a decimal', () => {
    expect(readField('1.5½').error).toBe("'1.5½' is not a number");
  });
});
