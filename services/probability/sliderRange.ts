import { MAX_TRIALS } from '../expression/distribution';
import { tidyStep } from '../geometry/ticks';
import { decimalStep } from '../numbers/round';
import type { ParameterName } from './fields';

interface SliderRange {
  min: number;
  max: number;
  step: number;
}

const DEFAULT_RANGES: Record<ParameterName, SliderRange> = {
  n: { min: 1, max: 200, step: 1 },
  p: { min: 0, max: 1, step: 0.01 },
  mu: { min: -10, max: 10, step: 0.1 },
  sigma: { min: 0.1, max: 10, step: 0.1 },
};

const MAX_MAGNITUDE = 1e9;
const MIN_STEP_COUNT = 100;

/** The parameter's default range, or a wider one if a typed `value` exceeds it. */
export function getSliderRange(name: ParameterName, value: number): SliderRange {
  const defaultRange = DEFAULT_RANGES[name];
  const magnitude = Math.min(Math.abs(value), MAX_MAGNITUDE);
  if (magnitude <= defaultRange.max) return defaultRange;
  if (name === 'n') return { ...defaultRange, max: MAX_TRIALS };
  const max = tidyStep(2 * magnitude);
  const step = decimalStep(max / MIN_STEP_COUNT);
  return { min: name === 'mu' ? -max : step, max, step };
}
