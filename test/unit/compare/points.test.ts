import fc from 'fast-check';

import { findLandmarks } from '@/services/geometry/points/landmarks';
import { findMeeting } from '@/services/geometry/points/meeting';
import { boundsAbout } from '@/services/geometry/viewport';

import { compiled } from '../../support/formulas';
import { treeOf } from '../../support/trees';

const view = (span = 10, x = 0, y = 0) => ({
  bounds: boundsAbout({ x, y }, { x: span, y: span }),
  size: { width: 390, height: 390 },
  detail: 1,
});
/** Each holds the same points of every case, and samples them differently. */
const VIEWS = [view(), view(9.87, 0.0123, -0.0456), view(10.31, -0.0777, 0.031)];

const meet = (kind, a: string, b: string, frame = view()) =>
  findMeeting(kind, treeOf(a, kind), treeOf(b, kind), frame);
const listed = ({ readings }) => readings.map(({ text }) => text).join(' ');

describe('explicit curves', () => {
  test.each([
    ['x^2', 'x', '(0, 0) (1, 1)'],
    ['x^2', '2x-1', '(1, 1)'],
    ['x^2', '2x-1.000001', ''],
    ['x^2', '0.000001', '(−0.001, 1×10⁻⁶) (0.001, 1×10⁻⁶)'],
    ['sin(x)', '1', '(−4.7124, 1) (1.5708, 1)'],
    ['sin(x)', 'π-x', '(3.1416, 0)'],
    ['e^x', 'x+1', '(0, 1)'],
    ['sin(x)', 'x-x^3/6+x^5/120-x^7/5040', '(0, 0)'],
    ['e^x', '1+x+x^2/2+x^3/6+x^4/24+x^5/120', '(0, 1)'],
    ['ln(x)', '(x-1)-(x-1)^2/2+(x-1)^3/3-(x-1)^4/4+(x-1)^5/5', '(1, 0)'],
    ['x^400', '0', '(0, 0)'],
    ['tan(x)', 'x', '(−4.4934, −4.4934) (0, 0) (4.4934, 4.4934)'],
    ['tanh(200x)', 'x', '(−1, −1) (0, 0) (1, 1)'],
    ['(x-sin(x))/x^3', '0', ''],
    ['1/x', '0', ''],
    ['1/x', '1/x^2', '(1, 1)'],
    ['1/(x-0.3)', '2/(x-0.3)', ''],
    ['floor(x)', '0.5', ''],
    ['floor(x)', 'x-1', ''],
    ['floor(x/2)', 'x/2', '(−4, −2) (−2, −1) (0, 0) (2, 1) (4, 2)'],
    ['abs(x)/x', '0', ''],
    ['sin(x)/x', '1', ''],
    ['(1-cos(x))/x^2', '1/2', ''],
    ['x sin(1/x)^2+x', '0', ''],
    ['sqrt(sin(πx/2))', '0', '(−4, 0) (−2, 0) (0, 0) (2, 0) (4, 0)'],
    ['(x^2-1)/(x-1)', '2', ''],
    ['sqrt(x)', 'x', '(0, 0) (1, 1)'],
    ['sqrt(x)', 'sqrt(-x)', '(0, 0)'],
    ['sqrt(2-x^2)', '0', '(−1.4142, 0) (1.4142, 0)'],
    ['sqrt(0.01-x^2)+1', '1-sqrt(0.01-x^2)', '(−0.1, 1) (0.1, 1)'],
    ['x ln(x)', '0', '(1, 0)'],
    ['abs(x-π)^(1/3)', '0', '(3.1416, 0)'],
    ['exp(-1e8(x-0.1234)^2)', '1/e', '(0.1233, 0.3679) (0.1235, 0.3679)'],
  ])('%s and %s meet at [%s]', (a, b, points) => {
    for (const frame of VIEWS) {
      const meeting = meet('explicit2d', a, b, frame);
      expect(listed(meeting)).toBe(points);
      expect(meeting.summary).not.toMatch(/coincide|identical/);
    }
  });

  test.each([
    ['e^(-x^2)', '0'],
    ['1+e^(-x^2)', '1'],
    ['1/(1+e^(-x))', '1'],
    ['tanh(200x)', '1'],
    ['x+e^(-x)', 'x'],
    ['ln(1+e^x)', '0'],
  ])('%s only tends to %s', (a, b) => {
    for (const frame of [view(), view(100), view(1000), view(10, 50)]) {
      expect(meet('explicit2d', a, b, frame).summary).toBe('The curves do not meet in view');
    }
  });

  test.each([
    ['sin(2x)', '2sin(x)cos(x)', 'are identical'],
    ['(x+1)^2', 'x^2+2x+1', 'are identical'],
    ['tan(x)', 'sin(x)/cos(x)', 'are identical'],
    ['e^(-x^2)', '1/exp(x^2)', 'are identical'],
    ['cosh(x)^2-sinh(x)^2', '1', 'are identical'],
    ['ln(e^x)', 'x', 'are identical'],
    ['(x^2-1)/(x-1)', 'x+1', 'coincide except at x = 1'],
    ['abs(x)', 'x', 'coincide to the right of x = 0'],
    ['ln(x^2)', '2ln(x)', 'coincide to the right of x = 0'],
    ['asin(sin(x))', 'x', 'coincide between x = −1.57 and x = 1.57'],
    ['acos(cos(x))', 'x', 'coincide between x = 0 and x = 3.14'],
    ['abs(x+20)-20', 'x', 'coincide throughout this view'],
    ['abs(sin(x))', 'sin(x)', 'coincide along several stretches'],
    ['max(x,0)(x-2)', '0', 'coincide to the left of x = 0, and meet at'],
  ])('%s and %s %s', (a, b, summary) => {
    for (const frame of VIEWS) {
      expect(meet('explicit2d', a, b, frame).summary).toBe(`The curves ${summary}`);
    }
  });

  test('a touch stays one point in the closest view', () => {
    expect(listed(meet('explicit2d', 'sin(x)', 'x-x^3/6+x^5/120', view(0.01, 0.002)))).toBe(
      '(0, 0)',
    );
  });

  test.each(['sin(100x)', 'sin(200πx)', 'sin(100000x)', 'sin(1/x)'])(
    '%s has too many zeros to list',
    (wave) => {
      const { isCrowded, readings } = meet('explicit2d', wave, '0');
      expect(isCrowded).toBe(true);
      expect(readings.length).toBeLessThanOrEqual(50);
    },
  );

  test('every root of a polynomial is found once, whatever its multiplicity', () => {
    const root = fc.tuple(fc.integer({ min: -33, max: 33 }), fc.integer({ min: 1, max: 4 }));
    const roots = fc.uniqueArray(root, { selector: ([k]) => k, minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(roots, fc.constantFrom(...VIEWS, view(200)), (sevenths, frame) => {
        const polynomial = sevenths.map(([k, times]) => `(x-(${k}/7))^${times}`).join('*');
        const found = meet('explicit2d', polynomial, '0', frame).readings;
        const expected = sevenths.map(([k]) => k / 7).sort((p, q) => p - q);
        expect(found.map(({ point }) => point.x)).toEqual(
          expected.map((x) => expect.closeTo(x, 6)),
        );
      }),
      { seed: 4, numRuns: 60 },
    );
  });
});

describe('implicit curves', () => {
  test.each([
    ['x^2+y^2=4', 'y=x', '(−1.4142, −1.4142) (1.4142, 1.4142)'],
    ['x^2+y^2=4', '(x-3)^2+y^2=1', '(2, 0)'],
    ['x^2+y^2=4', '(x-1)^2+y^2=1', '(2, 0)'],
    ['x^2+y^2=4', '(x-3.001)^2+y^2=1', ''],
    ['x^2+y^2=4', 'x^2+y^2=4.001', ''],
    ['x^2+y^2=2', 'x=sqrt(2)', '(1.4142, 0)'],
    ['x^2+y^2=1', 'x+y=sqrt(2)', '(0.7071, 0.7071)'],
    ['x^2+(y-1)^2=1', 'y=x^2/2', '(0, 0)'],
    ['(x^2+y^2-3)^2', 'x=1', '(1, −1.4142) (1, 1.4142)'],
    ['x^30+y^30=1', 'y=1', '(0, 1)'],
    ['x^2+y^2', 'y=x', '(0, 0)'],
    ['y^2=x^3', 'x=0', '(0, 0)'],
    ['xy', 'y=2x', '(0, 0)'],
    ['x=sqrt(y)', 'y=x', '(0, 0) (1, 1)'],
    ['y=sqrt(2-x^2)', 'x^2+4y^2=2', '(−1.4142, 0) (1.4142, 0)'],
    ['abs(x)+2abs(y)=sqrt(2)', 'x^2+y^2=2', '(−1.4142, 0) (1.4142, 0)'],
    ['x^(2/3)+2y^(2/3)=2', 'x^2+y^2=8', '(−2.8284, 0) (2.8284, 0)'],
    ['xy=1', 'x=0', ''],
    ['x=tan(y)', 'x=y', '(−4.4934, −4.4934) (0, 0) (4.4934, 4.4934)'],
    ['x=floor(y)', 'x=0.5', ''],
    ['y=e^(-9x^2)', 'y=0', ''],
    ['x=e^(-9y^2)', 'x=0', ''],
  ])('%s and %s meet at [%s]', (a, b, points) => {
    for (const frame of VIEWS) {
      const meeting = meet('implicit2d', a, b, frame);
      expect(listed(meeting)).toBe(points);
      expect(meeting.summary).not.toMatch(/coincide|identical/);
    }
  });

  test.each([
    ['x^2+y^2=4', 'sqrt(x^2+y^2)=2', 'are identical'],
    ['cos(xy)', '2cos(xy)', 'are identical'],
    ['2x+2y=2', 'y=1-x', 'are identical'],
    ['x-x', 'x^2+y^2=4', 'coincide along a stretch'],
    ['x^2=y^2', 'y=x', 'coincide along a stretch'],
    ['x^2+y^2=4', 'y=sqrt(4-x^2)', 'coincide along a stretch'],
  ])('%s and %s %s', (a, b, summary) => {
    expect(meet('implicit2d', a, b).summary).toBe(`The curves ${summary}`);
  });

  test('circles that touch at any angle meet at one point', () => {
    const hundredths = (min: number, max: number) => fc.integer({ min, max }).map((n) => n / 100);
    const circles = [hundredths(100, 250), hundredths(-90, 200), hundredths(0, 628)] as const;
    fc.assert(
      fc.property(...circles, (r, s, angle) => {
        fc.pre(Math.abs(s) > 0.2);
        const other = `(x-(${r}+(${s}))cos(${angle}))^2+(y-(${r}+(${s}))sin(${angle}))^2=(${s})^2`;
        const found = meet('implicit2d', `x^2+y^2=${r}^2`, other).readings;
        expect(found.map(({ point }) => point)).toEqual([
          { x: expect.closeTo(r * Math.cos(angle), 5), y: expect.closeTo(r * Math.sin(angle), 5) },
        ]);
      }),
      { seed: 9, numRuns: 40 },
    );
  });
});

describe('landmarks', () => {
  test.each([
    [
      'x^3-3x',
      [
        'Zero (−1.7321, 0)',
        'Local maximum (−1, 2)',
        'Zero · y-intercept (0, 0)',
        'Local minimum (1, −2)',
        'Zero (1.7321, 0)',
      ],
    ],
    [
      'cos(x/2)^2',
      [
        'Zero · Local minimum (−3.1416, 0)',
        'Local maximum · y-intercept (0, 1)',
        'Zero · Local minimum (3.1416, 0)',
      ],
    ],
    ['abs(x-1/3)+1', ['y-intercept (0, 1.3333)', 'Local minimum (0.3333, 1)']],
    ['x^(2/3)', ['Zero · Local minimum · y-intercept (0, 0)']],
    ['(x-1)^10+1', ['y-intercept (0, 2)', 'Local minimum (1, 1)']],
    ['(x-1.01)^10+4.5', ['Local minimum (1.01, 4.5)']],
    ['x ln(x)', ['Local minimum (0.3679, −0.3679)', 'Zero (1, 0)']],
    ['sin(x/4+π)', ['Zero · y-intercept (0, 0)']],
    ['x+1/x', ['Local maximum (−1, −2)', 'Local minimum (1, 2)']],
    ['e^(-99x^2)', ['Local maximum · y-intercept (0, 1)']],
    ['sin(x)^2+cos(x)^2', ['y-intercept (0, 1)']],
    ['(x+1)^2-x^2-2x', ['y-intercept (0, 1)']],
    ['mod(x,1)+1', ['y-intercept (0, 1)']],
    ['max(x^2,1)', ['y-intercept (0, 1)']],
    ['1/x^2', []],
  ])('of %s', (formula, landmarks) => {
    for (const frame of VIEWS) {
      const { readings } = findLandmarks(compiled(formula), frame);
      expect(readings.map(({ name, text }) => `${name} ${text}`)).toEqual(landmarks);
    }
  });
});

test('two identities are reported as identical', () => {
  expect(meet('implicit2d', 'x=x', 'y=y').summary).toBe('The curves are identical');
});
