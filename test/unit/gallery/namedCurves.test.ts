import { traceContour } from '@/services/geometry/contour/traceContour';
import { windowOf } from '@/services/geometry/viewport';
import { PRESETS } from '@/services/presets/presets';

import { compiled } from '../../support/formulas';
import { inkFaults, NO_FAULTS, polar } from '../../support/ink';

const { sin, cos, SQRT2 } = Math;

const lemniscate = (t: number) => {
  const x = (2 * SQRT2 * cos(t)) / (1 + sin(t) ** 2);
  return [x, x * sin(t)];
};

test.each([
  ['Lemniscate', (t: number) => lemniscate(2 * Math.PI * t)],
  ['Astroid', (t: number) => [cos(2 * Math.PI * t) ** 3, sin(2 * Math.PI * t) ** 3]],
  ['Cardioid', polar((angle) => 1 + cos(angle))],
  ['Four-leaf rose', polar((angle) => sin(2 * angle))],
  ['Trifolium', polar((angle) => -sin(3 * angle))],
])('%s is drawn along its classical parametrisation', (name, arc) => {
  const { source, params } = PRESETS.find((preset) => preset.name === name).expression;
  const size = { width: 390, height: 560 };
  const frame = { bounds: windowOf(params.domain, size), size, detail: 1 };
  const { polylines } = traceContour(compiled(source), frame);
  expect(inkFaults(polylines, [arc], frame)).toEqual(NO_FAULTS);
});
