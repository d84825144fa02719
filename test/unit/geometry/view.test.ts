import { CURVE_GEOMETRY } from '@/services/geometry/curve/kinds';
import { nextDetail } from '@/services/geometry/detail';
import { boundsError, DEFAULT_VIEWPORT } from '@/services/geometry/limits';
import { tickLabel, ticksBetween } from '@/services/geometry/ticks';
import {
  contains,
  spansOf,
  toPlane,
  windowOf,
  withinLimits,
  zoomed,
} from '@/services/geometry/viewport';

import { compiled } from '../../support/formulas';
import { frameAbout } from '../../support/ink';

const size = { width: 400, height: 600 };
const fingers = { x: 90, y: 410 };

test('zooming keeps the point under the fingers still', () => {
  const bounds = windowOf(zoomed(DEFAULT_VIEWPORT, size, 4, fingers), size);
  expect(toPlane({ bounds, size }, fingers)).toEqual({
    x: expect.closeTo(-2.75),
    y: expect.closeTo(-2.75),
  });
  expect(spansOf(bounds).x).toBeCloseTo(2.5);
});

test('zooming stops at spans of 0.01 and 1000', () => {
  const spansAfter = (factor: number) =>
    spansOf(windowOf(zoomed(DEFAULT_VIEWPORT, size, factor, fingers), size));
  expect(spansAfter(1e9).x).toBeCloseTo(0.01, 9);
  expect(spansAfter(1e-9).y).toBeCloseTo(1000, 9);
});

test('tick labels are free of rounding error', () => {
  expect(ticksBetween(-0.1, 0.3, 0.1).map(tickLabel)).toEqual(['−0.1', '0', '0.1', '0.2', '0.3']);
});

test.each([
  [
    'explicit2d',
    'x^3-50x',
    [
      [-7.08, 0],
      [7.08, 0],
      [-4.08, 136.1],
      [4.08, -136.1],
    ],
    30,
  ],
  [
    'explicit2d',
    'x+100',
    [
      [-100, 0],
      [0, 100],
    ],
    200,
  ],
  [
    'explicit2d',
    'sin(x)+300',
    [
      [1.57, 301],
      [-1.57, 299],
    ],
    60,
  ],
  [
    'explicit2d',
    'sqrt(x-40)',
    [
      [40, 0],
      [44, 2],
    ],
    20,
  ],
  [
    'explicit2d',
    '(x-80)^2+20',
    [
      [80, 20],
      [78, 24],
    ],
    200,
  ],
  [
    'implicit2d',
    '(x-30)^2+y^2=100',
    [
      [20, 0],
      [40, 0],
      [30, 10],
    ],
    40,
  ],
  ['implicit2d', 'x+y=100', [[50, 50]], 500],
] as const)('Fit frames %s %s', (kind, text, points, widest) => {
  const viewport = CURVE_GEOMETRY[kind].fit(compiled(text))!;
  expect(boundsError(viewport)).toBeNull();
  expect(points.filter(([x, y]) => !contains(viewport, { x, y }))).toEqual([]);
  expect(spansOf(viewport).x).toBeLessThan(widest);
});

test.each([
  ['explicit2d', 'x^2', 1.49, 2.22, '(1.5, 2.25)'],
  ['implicit2d', 'x^2+y^2=25', 3.01, 3.99, '(3, 4)'],
  ['implicit2d', 'x^2+y^2=4', 1.02, 1.72, '(1, 1.7321)'],
  ['implicit2d', 'x=π', 3.14, 2.03, '(3.1416, 2)'],
] as const)('a reading of %s %s is a true point', (kind, text, x, y, expected) => {
  expect(CURVE_GEOMETRY[kind].read(compiled(text), { x, y }, frameAbout(0, 0, 5))?.text).toBe(
    expected,
  );
});

test('detail drops after a render over 50 ms, only while interacting', () => {
  expect(nextDetail(1, 50, true)).toBe(1);
  expect(nextDetail(1, 64, true)).toBe(0.5);
  expect(nextDetail(0.5, 10, true)).toBe(0.5);
  expect(nextDetail(0.5, 200, false)).toBe(1);
});

test('a narrow window just below the largest plotted value is not moved', () => {
  const bounds = { xMin: -5, xMax: 5, yMin: 999_900, yMax: 999_950 };
  expect(withinLimits(bounds)).toEqual(bounds);
});
