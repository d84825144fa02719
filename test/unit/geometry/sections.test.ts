import fc from 'fast-check';

import { sectionNotice } from '../../../components/slice/sectionNotice';
import { numeral } from '../../../services/formula/build';
import { compile } from '../../../services/formula/evaluation/compile';
import { parseFormula } from '../../../services/formula/parse';
import { substitute } from '../../../services/formula/substitute';
import { phraseText } from '../../../services/formula/typeset/phrase';
import { DEFAULT_DOMAIN } from '../../../services/geometry/limits';
import { pointsOf } from '../../../services/geometry/polylines';
import { sectionEquations } from '../../../services/geometry/section/equations';
import { linesOn, notchesOf } from '../../../services/geometry/section/planes';
import { traceWholeSection } from '../../../services/geometry/section/traceSection';
import { boxOver } from '../../../services/geometry/space/box';
import { heightRangeOf } from '../../../services/geometry/surface/heightRange';
import { sampleSurface } from '../../../services/geometry/surface/sampleSurface';

function sectionOf(source, type, c) {
  const { tree, compiled } = parseFormula(source, 'surface3d');
  const heights = heightRangeOf([sampleSurface(compiled!, DEFAULT_DOMAIN, 60)]);
  return {
    tree: tree!,
    formula: compiled!,
    box: boxOver(DEFAULT_DOMAIN, heights),
    plane: { type, c },
  };
}

const pointsOn = (section) => traceWholeSection(section).polylines.flatMap(pointsOf);

test.each(['x', 'y', 'z'])('the %s = c section lies on the surface, in its plane', (type) => {
  const section = sectionOf('x^2-3y+xy', type, 1.5);
  const { box, plane } = section;
  const points = linesOn(box, plane, traceWholeSection(section).polylines).flat();
  expect(points.length).toBeGreaterThan(50);
  for (const point of points) {
    const [x, y, z] = box.axes.map(({ min, max }, i) => min + ((point[i] + 1) / 2) * (max - min));
    expect({ x, y, z }[type]).toBeCloseTo(1.5, 9);
    expect(x * x - 3 * y + x * y).toBeCloseTo(z, 1);
    expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThan(5 + 1e-9);
  }
});

test.each([
  ['x^2+y^2', 'z', 0, ['0,0']],
  ['exp(-(x-1)^2-y^2)', 'z', 1, ['1,0']],
  ['sqrt(x^2+y^2)', 'z', 0, ['0,0']],
  ['sqrt(16-x^2-y^2)', 'z', 4, ['0,0']],
  ['x^2+y^2', 'z', 50, ['-5,-5', '-5,5', '5,-5', '5,5']],
  ['x^2-y^2', 'z', 25, ['-5,0', '5,0']],
  ['x+y', 'z', 10, ['5,5']],
  ['sqrt(16-x^2-y^2)', 'x', 4, ['0,0']],
  ['2+sqrt(9-(x-0.7)^2-y^2)', 'y', -3, ['0.7,2']],
])('%s touches %s = %d only at %j', (source, type, c, expected) => {
  const written = pointsOn(sectionOf(source, type, c)).map(({ x, y }) =>
    [x, y].map((value) => Number(value.toFixed(1))).join(),
  );
  expect(written.sort()).toEqual(expected);
});

test.each([
  ['x^2', 25, 20],
  ['x^2', 0, 10],
  ['sqrt(16-x^2-y^2)', 0, 8 * Math.PI],
])('%s touches z = %d along a curve', (source, c, length) => {
  const lines = traceWholeSection(sectionOf(source, 'z', c)).polylines.map(pointsOf);
  const lengths = lines.flatMap((line) =>
    line.slice(1).map(({ x, y }, i) => Math.hypot(x - line[i].x, y - line[i].y)),
  );
  expect(lengths.reduce((sum, part) => sum + part, 0) / length).toBeCloseTo(1, 2);
});

test.each([
  ['x^2+y^2', 'z', 4, undefined],
  ['x^2+y^2', 'x', 5, undefined],
  ['x^2+y^2', 'z', -0.001, 'The plane misses the surface'],
  ['x^2+y^2', 'z', 51, 'The plane misses the surface'],
  ['x^2+y^2', 'y', 5.1, 'The plane misses the surface'],
  ['exp(-x^2-y^2)', 'z', 0, 'The plane misses the surface'],
  ['floor(x)', 'z', 0.5, 'The plane misses the surface'],
  ['sqrt(16-x^2-y^2)', 'x', 4.1, 'The plane misses the surface'],
  ['y/x', 'x', 0, 'The plane misses the surface'],
  ['tan(x)', 'x', Math.PI / 2, 'The plane misses the surface'],
  ['tan(x)', 'x', 1.57, 'The cut is beyond the z-range shown'],
  ['1/(x^2+y^2)', 'z', 100, 'The cut is beyond the z-range shown'],
  ['3', 'z', 3, 'The whole surface lies in this plane'],
])('%s cut by %s = %d says: %s', (source, type, c, message) => {
  const section = sectionOf(source, type, c);
  expect(sectionNotice(section, traceWholeSection(section))?.message).toBe(message);
});

test('the slider stays within its axis and lands on tidy values', () => {
  expect(notchesOf({ min: 0, max: 50 })).toEqual({ min: 0, max: 50, step: 0.5, middle: 25 });
  expect(notchesOf({ min: -Math.PI, max: Math.PI })).toMatchObject({
    min: -3.1,
    max: 3.1,
    middle: 0,
  });
});

test.each([
  ['x^2+y^2', 'z', 4, '4', 'x^2 + y^2 = 4'],
  ['x^2+y^2', 'x', -1.5, '−1.5', 'z = 2.25 + y^2'],
  ['x^3-3xy^2', 'x', -2, '−2', 'z = −8 + 6y^2'],
  ['x^3-3xy^2', 'y', 2, '2', 'z = x^3 − 12x'],
  ['x^3-3xy^2', 'x', 0, '0', 'z = 0'],
  ['x ln(y)', 'x', 0, '0', 'z = 0·ln(y)'],
  ['sin(x)cos(y/2)', 'y', Math.PI / 4, 'π/4', 'z = sin(x)cos(π/8)'],
  ['x+y', 'y', 2, '2+', 'z = x + 2'],
])('%s at %s = %d, typed as %s, reads %s', (source, type, c, typed, expected) => {
  expect(phraseText(sectionEquations(sectionOf(source, type, c), typed).curve)).toBe(expected);
});

test('putting a value in never changes what a formula gives', () => {
  const { formula } = fc.letrec<{ formula: string }>((tie) => ({
    formula: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom('x', 'x', 'y', '1', '2', '0.5'),
      fc.tuple(fc.constantFrom('-', 'sin', 'abs'), tie('formula')).map(([f, a]) => `(${f}(${a}))`),
      tie('formula').map((a) => `((${a})^2)`),
      ...[...'+-*/'].map((sign) =>
        fc.tuple(tie('formula'), tie('formula')).map(([a, b]) => `(${a}${sign}${b})`),
      ),
    ),
  }));
  const property = fc.property(formula, fc.constantFrom(-2, -1, 0, 0.25, 1, 3), (source, c) => {
    const { tree, compiled } = parseFormula(source, 'surface3d');
    const expected = compiled!(c, 0.7);
    fc.pre(compiled!.enclose(c, c, 0.7).unbroken && Math.abs(expected) < 1e6);
    expect(compile(substitute(tree!, 'x', numeral(c)))(NaN, 0.7)).toBeCloseTo(expected, 6);
  });
  fc.assert(property, { seed: 5, numRuns: 400 });
});

test('a surface with subnormal heights gets the z-range of a flat one', () => {
  const { compiled } = parseFormula('e^(-x^2-y^2)', 'surface3d');
  const domain = { xMin: 19, xMax: 25, yMin: 19, yMax: 25 };
  expect(heightRangeOf([sampleSurface(compiled!, domain, 60)])).toMatchObject({ min: -1, max: 1 });
});
