import { getSliderRange } from '@/services/probability/sliderRange';

test.each([
  ['n', 200, { min: 1, max: 200, step: 1 }],
  ['p', 1, { min: 0, max: 1, step: 0.01 }],
  ['mu', -10, { min: -10, max: 10, step: 0.1 }],
  ['sigma', 1, { min: 0.1, max: 10, step: 0.1 }],
] as const)('%s = %d keeps the default range', (name, value, expected) => {
  expect(getSliderRange(name, value)).toEqual(expected);
});

test.each([
  ['n', 600],
  ['mu', 100],
  ['mu', -10.5],
  ['sigma', 15.8],
  ['sigma', 25_000],
] as const)('%s = %d lies strictly inside a widened range', (name, value) => {
  const { min, max } = getSliderRange(name, value);
  expect(value).toBeGreaterThan(min);
  expect(value).toBeLessThan(max);
});

test('a widened range of σ stays positive', () => {
  expect(getSliderRange('sigma', 300).min).toBeGreaterThan(0);
});
