import { traceContour } from '@/services/geometry/contour/traceContour';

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

const { PI, abs, cbrt, cos, floor, log, sin, sqrt, tan } = Math;

const upright =
  (x: number): Arc =>
  (t) => [x, 40 * t - 20];
const hyperbola = (product: number) => branches((x) => product / x, [-20, 0, 20]);
const circle = (radius: number) => polar(() => radius);

/** On the heart, r² − 1 = r^(5/3)·|cos θ|^(2/3)·sin θ, which has one root for each θ. */
function heartRadius(angle: number) {
  const lean = cbrt(cos(angle) ** 2) * sin(angle);
  let [inside, outside] = [0, 3];
  while (outside - inside > 1e-6) {
    const r = (inside + outside) / 2;
    if (r * r - 1 < r ** (5 / 3) * lean) inside = r;
    else outside = r;
  }
  return inside;
}

const foliumRadius = (angle: number) =>
  (3 * sin(angle) * cos(angle)) / (sin(angle) ** 3 + cos(angle) ** 3);
const lemniscateRadius = (angle: number) => sqrt(abs(8 * cos(2 * angle)));

const CURVES: [string, Arc[]][] = [
  ['x^2+y^2-4', [circle(2)]],
  [
    '(x^2+y^2)^2-8(x^2-y^2)',
    [0, PI].map((axis) => polar(lemniscateRadius, axis - PI / 4, axis + PI / 4)),
  ],
  ['x^3+y^3-3xy', [polar(foliumRadius, -PI / 4 + 0.01, (3 * PI) / 4 - 0.01)]],
  ['y-tan(x)', branches(tan, every(PI, PI / 2))],
  ['y-1/x', hyperbola(1)],
  ['xy', [graph(() => 0), upright(0)]],
  ['y^2-x^3', [-1, 1].map((side) => graph((x) => side * x ** 1.5, 0))],
  ['(x^2+y^2-1)^3-x^2y^3', [-PI / 2, PI / 2].map((from) => polar(heartRadius, from, from + PI))],
  ['(x^2+y^2-4)^2', [circle(2)]],
  ['x^2+y^2-0.0001', [circle(0.01)]],
  [
    'sin(xy)-0.5',
    [...every(2 * PI, PI / 6, 200), ...every(2 * PI, (5 * PI) / 6, 200)].flatMap(hyperbola),
  ],
  [
    'abs(x)^(2/3)+abs(y)^(2/3)-2',
    [(t) => [cos, sin].map((wave) => sqrt(8) * wave(2 * PI * t) ** 3)],
  ],
  ['y-ln(x)', [graph(log, 1e-300)]],
  ['x^2+y^2', [circle(0)]],
  ['|x-1|+|y+0.5|', [() => [1, -0.5]]],
  ['x^2+xy+y^2', [circle(0)]],
  [
    'y^2=x^2(x-1)',
    [circle(0), ...[-1, 1].map((side) => graph((x) => side * x * sqrt(abs(x - 1)), 1))],
  ],
  ['x^2+y^2+0.001', []],
  ['exp(-x^2-y^2)', []],
  ['1/(xy)', []],
  ['y=floor(x)', branches(floor, every(1))],
  ['y=sqrt(4-x^2)', [polar(() => 2, 0, PI)]],
  ['sqrt(4-x^2-y^2)', [circle(2)]],
  ['x^2-2xy+y^2', [graph((x) => x)]],
  ['|y-sin(x)|', [graph(sin)]],
  ['|x|+|y|=2', [polar((angle) => 2 / (abs(cos(angle)) + abs(sin(angle))))]],
  ['y^2=x^4', [graph((x) => x * x), graph((x) => -x * x)]],
  ['(x^2+y^2)^3=36x^2y^2', [polar((angle) => 3 * sin(2 * angle))]],
  ['y=1/x^2', branches((x) => x ** -2, [-20, 0, 20])],
];

test.each(CURVES)('0 = %s is right to 2 px in every window', (text, arcs) => {
  for (const frame of testFrames(5)) {
    const { polylines } = traceContour(compiled(text), frame);
    expect({ frame, ...inkFaults(polylines, arcs, frame) }).toEqual({ frame, ...NO_FAULTS });
  }
});

test.each(['x^2+y^2-4', '(x^2+y^2-1)^3-x^2y^3'])('0 = %s is one closed line', (text) => {
  const { polylines } = traceContour(compiled(text), frameAbout(0, 0, 5));
  expect(polylines).toHaveLength(1);
  expect(polylines[0].slice(-2)).toEqual(polylines[0].slice(0, 2));
});

test('a curve is drawn whole from far out, until it is marked as partial', () => {
  const frame = frameAbout(0, 0, 50);
  const { polylines, isPartial } = traceContour(compiled('y=tan(x)'), frame);
  expect(isPartial).toBe(false);
  expect(inkFaults(polylines, branches(tan, every(PI, PI / 2, 53)), frame)).toEqual(NO_FAULTS);
  expect(traceContour(compiled('y=tan(x)'), frameAbout(0, 0, 500)).isPartial).toBe(true);
});

test.each(['x-x', 'sin(x)^2+cos(x)^2=1', '(x+y)^2=x^2+2xy+y^2', 'ln(xy)=ln(x)+ln(y)'])(
  'every point solves %s',
  (text) => {
    expect(traceContour(compiled(text), frameAbout(0, 0, 5))).toEqual({
      polylines: [],
      isEverywhere: true,
    });
  },
);

test.each(['exp(-x^2-y^2)', 'e^(-x^2-y^2)', 'tanh(x)=1'])('rounding does not solve %s', (text) => {
  for (const frame of [frameAbout(0, 0, 60), frameAbout(200, 200, 5)]) {
    expect(traceContour(compiled(text), frame)).toMatchObject({
      polylines: [],
      isEverywhere: false,
    });
  }
});
