import { sampleCurve } from '@/services/geometry/curve/sampleCurve';
import { alongX } from '@/services/geometry/profile';
import type { Frame } from '@/services/geometry/types';

import { compiled } from '../../support/formulas';
import {
  type Arc,
  branches,
  every,
  frameAbout,
  graph,
  inkFaults,
  NO_FAULTS,
  polar,
  testFrames,
} from '../../support/ink';

const { PI, abs, cbrt, cos, exp, floor, log, sin, sqrt, tan } = Math;
const AT_ZERO = [-20, 0, 20];
const DEFAULT_FRAME = frameAbout(0, 0, 5);

const draw = (text: string, frame: Frame) =>
  sampleCurve(alongX(compiled(text, 'explicit2d')), frame);

const spike = (x: number) => exp(-10000 * (x - 0.123) ** 2);
const swings = (sign: number): Arc[] => [
  graph((x) => sin(1 / x), sign / 2, sign * 20),
  (t) => [sign / (2 + 200 * t), sign * sin(2 + 200 * t)],
];

const CURVES: [string, Arc[]][] = [
  ['tan(x)', branches(tan, every(PI, PI / 2))],
  ['1/x', branches((x) => 1 / x, AT_ZERO)],
  ['1/(x-1)^2', branches((x) => (x - 1) ** -2, [-20, 1, 20])],
  ['floor(x)', branches(floor, every(1))],
  ['abs(x)/x', branches(Math.sign, AT_ZERO)],
  ['sqrt(4-x^2)', [polar(() => 2, 0, PI)]],
  ['ln(x)', [graph(log, 1e-300)]],
  ['x^(1/3)', [graph(cbrt)]],
  ['x^(2/3)', branches((x) => cbrt(x) ** 2, AT_ZERO)],
  ['sin(1/x)', [...swings(1), ...swings(-1)]],
  ['x^x', [graph((x) => x ** x, 0, 5)]],
  ['exp(-10000(x-0.123)^2)', branches(spike, [-20, 0.123, 20])],
  ['mod(x,1)', branches((x) => x - floor(x), every(1))],
  ['sqrt(x^2-1)', [-1, 1].map((side) => graph((x) => sqrt(abs(x * x - 1)), side, 20 * side))],
  ['tanh(200x)', [graph((x) => Math.tanh(200 * x))]],
  ['(-3)^x', []],
  ['2^x', [graph((x) => 2 ** x)]],
  ['x^1.2', [graph((x) => x ** 1.2, 0)]],
  ['sin(x)/x', branches((x) => sin(x) / x, AT_ZERO)],
  ['(1-cos(x))/x^2', branches((x) => 2 * (sin(x / 2) / x) ** 2, AT_ZERO)],
  ['(x^2-1)/(x-1)', [graph((x) => x + 1)]],
  ['1/(x^2-2x+1)', branches((x) => (x - 1) ** -2, [-20, 1, 20])],
  ['0.001/(x-0.3)', branches((x) => 0.001 / (x - 0.3), [-20, 0.3, 20])],
  ['ln|x-1|', branches((x) => log(abs(x - 1)), [-20, 1, 20])],
  ['x^0.1', [(t) => [(1.4 * t) ** 10, 1.4 * t]]],
  ['atan(1/x)', branches((x) => Math.atan(1 / x), AT_ZERO)],
  ['e^(1/x)', branches((x) => exp(1 / x), AT_ZERO)],
  ['sec(3x)', branches((x) => 1 / cos(3 * x), every(PI / 3, PI / 6))],
  ['x floor(x)', branches((x) => x * floor(x), every(1))],
  ['sqrt(x^2(x-1))', [() => [0, 0], graph((x) => x * sqrt(abs(x - 1)), 1)]],
  ['sqrt(2x-x^2-1.001)', []],
  ['sqrt(1-10^6(x-1)^2)', [(t) => [1 + cos(PI * t) / 1000, sin(PI * t)]]],
  ['x ln(x)', [graph((x) => x * log(x), 1e-300)]],
  [
    'sin(x)-3exp(-10^8(x-1)^2)',
    branches((x) => sin(x) - 3 * exp(-1e8 * (x - 1) ** 2), [-20, 1, 20]),
  ],
];

test.each(CURVES)('y = %s is right to 2 px in every window', (text, arcs) => {
  for (const frame of testFrames(7)) {
    expect({ frame, ...inkFaults(draw(text, frame), arcs, frame) }).toEqual({
      frame,
      ...NO_FAULTS,
    });
  }
});

test.each<[string, number[], Arc[]]>([
  ['tan(x)', [-5, 5, 0, 1000], branches(tan, every(PI, PI / 2))],
  ['(x-0.5)^2+0.5', [-1.5, 3.5, -1, 2], [graph((x) => (x - 0.5) ** 2 + 0.5)]],
  ['ln(x)', [-300, 300, -500, 500], [(t) => [exp(-600 + 606 * t), -600 + 606 * t]]],
  ['sqrt(x^2-1)', [0.995, 1.005, -0.005, 0.005], [(t) => [sqrt(1 + t * t), t]]],
  ['1/(x^2-1)', [-500, 500, -500, 500], branches((x) => 1 / (x * x - 1), [-500, -1, 1, 500])],
  [
    '1/(x-sin(x))',
    [-500, 500, -500, 500],
    [-1, 1].map((side) => graph((x) => 1 / (x - sin(x)), side / 10, side * 500)),
  ],
  ['ln(x^2-2x+1)', [-20, 20, -30, 30], branches((x) => 2 * log(abs(x - 1)), [-20, 1, 20])],
  ['(x^3-3x^2+3x-1)/(x-1)^3', [0.95, 1.05, 0.95, 1.05], [graph(() => 1)]],
])('y = %s is right in the window %j', (text, [xMin, xMax, yMin, yMax], arcs) => {
  const frame = { ...DEFAULT_FRAME, bounds: { xMin, xMax, yMin, yMax } };
  expect(inkFaults(draw(text, frame), arcs, frame)).toEqual(NO_FAULTS);
});

test.each(['sin(x)/x', 'tanh(200x)', 'x^(1/3)', '(x^2-1)/(x-1)'])('y = %s is one line', (text) => {
  for (const frame of testFrames(7)) expect(draw(text, frame)).toHaveLength(1);
});

test('rounding error beside a removable point is left out, not drawn', () => {
  const frame = frameAbout(0, 1 / 6, 0.005);
  const polylines = draw('(e^x-1-x-x^2/2)/x^3', frame);
  const series = (x: number) => 1 / 6 + x / 24;
  const sides = [graph(series, -1, -3e-4), graph(series, 3e-4, 1)];
  expect(inkFaults(polylines, [graph(series)], frame).stray).toEqual([]);
  expect(inkFaults(polylines, sides, frame).missing).toEqual([]);
});

test('a wave finer than the pixels fills its band', () => {
  const band = every(0.02, 0, 5.1).map((x): Arc => (t) => [x, 2 * t - 1]);
  expect(inkFaults(draw('sin(1000x)', DEFAULT_FRAME), band, DEFAULT_FRAME)).toEqual(NO_FAULTS);
});

test('jumps closer together than the pixels get no risers', () => {
  const lines = [graph(() => 1), graph(() => -1)];
  expect(inkFaults(draw('sign(sin(5000x))', DEFAULT_FRAME), lines, DEFAULT_FRAME)).toEqual(
    NO_FAULTS,
  );
});
