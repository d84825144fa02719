import { shapeSolid } from '../../../services/geometry/solid/shapeSolid';
import { revolutionOf } from '../../support/solids';

const { PI } = Math;

const solidOf = (source, axis, a, b) => shapeSolid(revolutionOf(source, axis, a, b));

function fromBox({ axes }, point): any {
  return Object.fromEntries(
    axes.map(({ name, min, max }, i) => [name, min + ((point[i] + 1) / 2) * (max - min)]),
  );
}

function inThrees(list): any[][] {
  return Array.from({ length: list.length / 3 }, (_, i) => [...list.slice(3 * i, 3 * i + 3)]);
}

const verticesOf = ({ box, mesh }) => inThrees(mesh.positions).map((point) => fromBox(box, point));

/** By the divergence theorem, which holds only if the skin is closed, single and faces outwards. */
function enclosedVolume(solid) {
  const vertices = verticesOf(solid);
  return inThrees(solid.mesh.indices).reduce((sum, triangle) => {
    const [p, q, r] = triangle.map((index) => vertices[index]);
    const determinant =
      p.x * (q.y * r.z - q.z * r.y) + p.y * (q.z * r.x - q.x * r.z) + p.z * (q.x * r.y - q.y * r.x);
    return sum + determinant / 6;
  }, 0);
}

const scalesOf = ({ axes, extent }) => axes.map(({ min, max }, i) => extent[i] / (max - min));

test.each([
  ['x', 'x', 0, 2, (8 * PI) / 3],
  ['sqrt(4-x^2)', 'x', -2, 2, (32 * PI) / 3],
  ['sin(x)', 'x', 0, 2 * PI, PI ** 2],
  ['floor(x)', 'x', 0, 3.5, 9.5 * PI],
  ['sqrt(x)', 'x', -1, 1, PI / 2],
  ['sin(x)', 'y', 0, 2 * PI, 8 * PI ** 2],
  ['1-x^2', 'y', -1, 1, PI / 2],
  ['2', 'y', -1, 3, 18 * PI],
  ['-2', 'y', -3, -1, 16 * PI],
  ['x', 'y', -1, 2, 6 * PI],
  ['x+1', 'y', -2, 2, 11 * PI],
  ['sin(x)/x', 'y', -PI, PI, 4 * PI],
])('the skin of %s about %s on [%d, %d] encloses its volume', (source, axis, a, b, volume) => {
  const shareOfCircleIn64Gon = Math.sin(PI / 32) / (PI / 32);
  expect(enclosedVolume(solidOf(source, axis, a, b)) / volume).toBeCloseTo(shareOfCircleIn64Gon, 3);
});

test('a cone is (x, x cos θ, x sin θ) in 64 steps, closed by its base', () => {
  const vertices = verticesOf(solidOf('x', 'x', 0, 2));
  const side = vertices.filter(({ x }) => x > 0.01 && x < 2);
  expect(side.every(({ x, y, z }) => Math.abs(Math.hypot(y, z) - x) < 1e-5)).toBe(true);
  const steps = side.map(({ y, z }) => Number(((Math.atan2(z, y) * 32) / PI + 64).toFixed(2)) % 64);
  expect([...new Set(steps)].sort((a, b) => a - b)).toEqual([...Array(64).keys()]);
});

test('a sphere is round, and only a needle or a wafer is stretched', () => {
  const sphere = solidOf('sqrt(4-x^2)', 'x', -2, 2);
  expect(verticesOf(sphere).every(({ x, y, z }) => Math.abs(Math.hypot(x, y, z) - 2) < 0.005)).toBe(
    true,
  );
  for (const { box } of [sphere, solidOf('x^2', 'x', 0, 2), solidOf('sin(x)', 'y', 0, PI)]) {
    const [first, ...others] = scalesOf(box);
    expect(others).toEqual([expect.closeTo(first, 9), expect.closeTo(first, 9)]);
  }
  for (const { box } of [solidOf('sin(x)', 'x', 0, 100), solidOf('e^x', 'x', 0, 10)]) {
    expect(Math.min(...box.extent)).toBeGreaterThan(0.3);
  }
});

test('a gap stays a gap', () => {
  const solid = solidOf('sqrt(x^2-1)', 'x', -2, 2);
  const vertices = verticesOf(solid);
  const isOnOneSide = (xs) => xs.every((x) => x < -0.999) || xs.every((x) => x > 0.999);
  const triangles = inThrees(solid.mesh.indices).map((triangle) =>
    triangle.map((i) => vertices[i].x),
  );
  expect(triangles.every(isOnOneSide)).toBe(true);
  expect(solid.curve).toHaveLength(2);
});

test('the shaded region lies between the curve and the x-axis, on both sides of it', () => {
  const { box, region } = solidOf('sin(x)', 'y', -PI, 2 * PI);
  const areas = { above: 0, below: 0 };
  for (const [p, q, r] of inThrees(region.map((point) => fromBox(box, point)))) {
    const area = Math.abs((q.x - p.x) * (r.y - p.y) - (r.x - p.x) * (q.y - p.y)) / 2;
    areas[p.y + q.y + r.y > 0 ? 'above' : 'below'] += area;
  }
  expect(areas).toEqual({ above: expect.closeTo(2, 2), below: expect.closeTo(4, 2) });
});

test.each([
  ['exp(-10^8(x-0.123)^2)', -5, 5, 1],
  ['sin(x)/x', -100, 100, 1],
  ['(1-cos(x))/x^2', 0, 1, 0.5],
  ['(e^x-1-x)/x^2', -1, 0, 0.5],
  ['e^x', 0, 12, Math.exp(12)],
])('%s on [%d, %d] is shown whole', (source, a, b, top) => {
  const { heights } = solidOf(source, 'x', a, b);
  expect(heights.clipped).toEqual([]);
  expect(heights.max / top).toBeCloseTo(1, 2);
});

test.each([
  ['1/x', -1, 1, ['min', 'max']],
  ['ln(x)', 0, 1, ['min']],
  ['x^(-1/4)', 0, 1, ['max']],
  ['tan(x)', 0, PI / 2, ['max']],
])('the pole of %s on [%d, %d] is clipped', (source, a, b, sides) => {
  const { heights } = solidOf(source, 'x', a, b);
  expect(heights.clipped).toEqual(sides);
  expect(heights.max - heights.min).toBeLessThan(60);
});
