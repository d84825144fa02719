import { extent, range, sum } from 'd3-array';

import { remnantOf } from '@/services/geometry/coverage';
import { DEFAULT_DOMAIN } from '@/services/geometry/limits';
import { heightRangeOf } from '@/services/geometry/surface/heightRange';
import { isCrowded, sampleSurface } from '@/services/geometry/surface/sampleSurface';
import { surfaceMesh } from '@/services/geometry/surface/surfaceMesh';

import { compiled } from '../../support/formulas';

const DOMAINS = [
  DEFAULT_DOMAIN,
  { xMin: -4.37, xMax: 5.63, yMin: -5.81, yMax: 4.19 },
  { xMin: -9.13, xMax: 7.9, yMin: -6.04, yMax: 10.3 },
];

/** The mesh's triangles, back in the formula's own coordinates. */
function draw(text: string, domain = DEFAULT_DOMAIN) {
  const samples = sampleSurface(compiled(text), domain, 60);
  const heights = heightRangeOf([samples]);
  const mesh = surfaceMesh(samples, heights);
  const between = (min: number, max: number, at: number) =>
    min + ((mesh.positions[at] + 1) / 2) * (max - min);
  const corners = [...mesh.indices].map((index) => ({
    x: between(domain.xMin, domain.xMax, 3 * index),
    y: between(domain.yMin, domain.yMax, 3 * index + 1),
    z: between(heights.min, heights.max, 3 * index + 2),
    normal: [...mesh.normals.subarray(3 * index, 3 * index + 3)],
  }));
  const triangles = range(0, corners.length, 3).map((first) => corners.slice(first, first + 3));
  const footprint = sum(
    triangles,
    ([a, b, c]) => Math.abs((b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y)) / 2,
  );
  const covered = footprint / ((domain.xMax - domain.xMin) * (domain.yMax - domain.yMin));
  return { samples, heights, corners, triangles, footprint, covered };
}

test('a bowl rests exactly on 0, with every vertex on the surface', () => {
  const { heights, corners, triangles } = draw('x^2+y^2');
  expect(heights).toEqual({ min: 0, max: 50, clipped: [] });
  expect(triangles).toHaveLength(2 * 60 * 60);
  expect(corners.filter(({ x, y, z }) => Math.abs(x * x + y * y - z) > 1e-4)).toEqual([]);
});

test('normals follow the slope', () => {
  // In box coordinates the bowl's slope is 2x · 10/50.
  const strays = draw('x^2+y^2').corners.filter(
    ({ x, y, normal }) => Math.hypot(normal[0] + 0.4 * x, normal[1] + 0.4 * y) > 0.05,
  );
  expect(strays).toEqual([]);
});

describe.each(DOMAINS)('from $xMin to $xMax', (domain) => {
  test.each([4, 1])('a dome of radius %d has a round rim on the floor', (radius) => {
    const { corners, footprint, heights } = draw(`sqrt(${radius ** 2}-x^2-y^2)`, domain);
    const rim = corners.filter(({ x, y }) => Math.hypot(x, y) > radius - 1e-4);
    expect(footprint / (Math.PI * radius ** 2)).toBeGreaterThan(0.98);
    expect(rim.length).toBeGreaterThan(20 * radius);
    expect(Math.max(...rim.map(({ z }) => z))).toBeLessThan(0.01 * radius);
    expect(heights).toEqual({ min: 0, max: radius, clipped: [] });
  });

  test.each<[string, (x: number) => number]>([
    ['tan(x)', Math.cos],
    ['1-y/x', (x) => x],
    ['1/(x-0.3)^2', (x) => x - 0.3],
  ])('z = %s has no wall across its poles', (text, side) => {
    const { triangles, heights, covered } = draw(text, domain);
    const walls = triangles.filter((triangle) => {
      const [least = 0, most = 0] = extent(triangle, ({ x }) => side(x));
      return least < -1e-3 && most > 1e-3 && !triangle.some(({ y }) => Math.abs(y) < 1e-6);
    });
    expect(walls).toEqual([]);
    expect(heights.clipped).toContain('max');
    expect(covered).toBeGreaterThan(0.999);
  });

  test.each([
    ['x+y+0.001/(x^2+y^2)', 'max'],
    ['x+0.001/y^2', 'max'],
    ['x+ln(x^2+y^2)/10', 'min'],
    ['ln(x+0.0001)', 'min'],
  ] as const)('z = %s runs off the box at its pole, however faint', (text, side) => {
    const { heights, corners } = draw(text, domain);
    const sign = side === 'max' ? 1 : -1;
    const span = heights.max - heights.min;
    expect(heights.clipped).toEqual([side]);
    expect(corners.some(({ z }) => sign * (z - heights[side]) > 10 * span)).toBe(true);
  });

  test('both sides of a strong pole are in the box', () => {
    const { min, max } = draw('1/x^3', domain).heights;
    expect(Math.min(-min, max) / (max - min)).toBeGreaterThan(0.15);
  });

  test('a staircase is whole, level treads', () => {
    const { triangles, covered } = draw('floor(x)+floor(y)', domain);
    expect(triangles.filter(([a, b, c]) => a.z !== b.z || b.z !== c.z)).toEqual([]);
    expect(covered).toBeCloseTo(1, 3);
  });

  test.each([
    ['1/(x^2+y^2)', 'max'],
    ['e^(xy)', 'max'],
    ['ln(x^2+y^2)', 'min'],
  ])('z = %s is clipped so that its shape reads', (text, side) => {
    const { heights, samples } = draw(text, domain);
    const shares = samples.values.map((z) => (z - heights.min) / (heights.max - heights.min));
    expect(heights.clipped).toEqual([side]);
    expect(
      shares.filter((share) => share > 0.05 && share < 0.95).length / shares.length,
    ).toBeGreaterThan(0.04);
  });

  test.each(['sin(sqrt(x^2+y^2))/sqrt(x^2+y^2)', 'sin(xy)/(xy)', 'exp(-x^2-y^2)'])(
    'z = %s keeps its whole peak',
    (text) => {
      const { heights, covered } = draw(text, domain);
      expect(heights.clipped).toEqual([]);
      expect(heights.max).toBeCloseTo(1, 3);
      expect(covered).toBeCloseTo(1, 6);
    },
  );

  test.each(['3', 'sin(x)^2+cos(x)^2', '(x+y)^2-x^2-2xy-y^2'])('z = %s is flat', (text) => {
    const { heights, corners } = draw(text, domain);
    const [lowest = 0, highest = 0] = extent(corners, ({ z }) => z);
    expect((highest - lowest) / (heights.max - heights.min)).toBeLessThan(1e-6);
  });
});

test('jumps closer together than the samples get no ramps, and are reported', () => {
  const { triangles, samples } = draw('mod(floor(15x),4)');
  expect(triangles.length).toBeGreaterThan(1000);
  expect(isCrowded(samples)).toBe(true);
  expect(isCrowded(draw('tan(xy)').samples)).toBe(false);
  expect(triangles.filter(([a, b, c]) => a.z !== b.z || b.z !== c.z)).toEqual([]);
});

test('a surface gets fewer cells only when it has too many breaks to follow', () => {
  const cellsOf = (text: string) =>
    sampleSurface(compiled(text), DEFAULT_DOMAIN, 150).xs.length - 1;
  expect(cellsOf('tan(xy)')).toBe(150);
  expect(cellsOf('tan(99xy)')).toBeLessThan(40);
});

test('growth over the widest domain is clipped at a readable height', () => {
  const { heights } = draw('e^x', { xMin: -500, xMax: 500, yMin: -500, yMax: 500 });
  expect(heights.max).toBeGreaterThan(1e-6);
});

test('a surface is undefined when over 90% of it is gaps', () => {
  expect(remnantOf(draw('sqrt(1-x^2-y^2)').samples)?.share).toBeCloseTo(Math.PI / 100, 2);
  expect(remnantOf(draw('10^7+x').samples)).toEqual({ share: 0, bounds: null });
  expect(remnantOf(draw('sqrt(4-x^2-y^2)').samples)).toBeNull();
});
