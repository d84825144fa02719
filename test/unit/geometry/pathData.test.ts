import { pathData } from '@/components/plot2d/pathData';
import { arcPoints, polylineOf } from '@/services/geometry/polylines';

const FRAME = {
  bounds: { xMin: 0, xMax: 400, yMin: -400, yMax: 0 },
  size: { width: 400, height: 400 },
  detail: 1,
};

test('points in line are left out, and a spike that doubles back is kept', () => {
  const spike = [0, -9, 1, -9, 2, -9, 2, -5, 2, -1, 2, -9, 3, -9];
  expect(pathData([spike, [7, -7]], FRAME)).toBe('M0 9L2 9L2 1L2 9L3 9M7 7L7 7');
});

test('a circle stays round to a fifth of a pixel', () => {
  const circle = polylineOf(arcPoints({ x: 0, y: 0 }, 10));
  const corners = pathData([circle], FRAME)
    .slice(1)
    .split('L')
    .map((pair) => pair.split(' ').map(Number));
  const radii = corners
    .slice(1)
    .map(([x, y], i) => Math.hypot(x + corners[i][0], y + corners[i][1]) / 2);
  expect(corners.length).toBeLessThan(circle.length / 4);
  expect(Math.min(...radii)).toBeGreaterThan(9.8);
});
