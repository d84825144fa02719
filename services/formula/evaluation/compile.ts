import type { Tree } from '../tree';
import { createEnclosure, type Enclosure, setNowhere } from './enclosure';
import { add, subtract } from './operations';
import { buildProgram, type Program, X_SLOT, Y_SLOT } from './program';
import { createRowSamplers, type RowSamplers } from './rows';

type PointSampler = (x: number, y?: number) => number;
type RegionSampler = (xMin: number, xMax: number, yMin?: number, yMax?: number) => Enclosure;

/**
 * A real formula, ready to sample. Where it has no real value it gives NaN, or ±Infinity at a pole
 * or an overflow. An equation gives its left side minus its right.
 */
export interface CompiledFormula extends PointSampler, RowSamplers {
  /** Bounds over a rectangle. The next call overwrites the returned object. */
  enclose: RegionSampler;
  /** Whether it is zero at a point, to within its own rounding error. Underflow is not zero. */
  vanishesAt(x: number, y?: number): boolean;
  /** Roughly how far its value is off where terms all but cancel, as in (1 − cos x)/x² near 0. */
  noiseAt(x: number, y?: number): number;
  /** The work of one evaluation, in arithmetic steps. Samplers divide their budgets by it. */
  cost: number;
}

const STEPS_PER_CALL = 4;
const ROUNDING_REACH = 1e-13;
const CANCELLED_SHARE = 1 / 16;

function createPointSampler({ steps, result }: Program, values: number[]): PointSampler {
  return (x, y = 0) => {
    values[X_SLOT] = x;
    values[Y_SLOT] = y;
    for (let i = 0; i < steps.length; i++) {
      const step = steps[i];
      values[step.target] = step.operation.value(values[step.left], values[step.right]);
    }
    return values[result];
  };
}

function createRegionSampler({ slots, steps, result }: Program): RegionSampler {
  const enclosures = slots.map(({ constant, followsX, followsY }) =>
    createEnclosure(followsX || followsY ? 0 : constant),
  );
  const x = enclosures[X_SLOT];
  const y = enclosures[Y_SLOT];
  return (xMin, xMax, yMin = 0, yMax = yMin) => {
    x.low = xMin;
    x.high = xMax;
    y.low = yMin;
    y.high = yMax;
    for (let i = 0; i < steps.length; i++) {
      const step = steps[i];
      const out = enclosures[step.target];
      const a = enclosures[step.left];
      const b = enclosures[step.right];
      out.unbroken = a.unbroken && b.unbroken;
      if (a.low <= a.high && b.low <= b.high) step.operation.range(out, a, b);
      else setNowhere(out);
    }
    return enclosures[result];
  };
}

export function compile(tree: Tree): CompiledFormula {
  const program = buildProgram(tree);
  const values = program.slots.map(({ constant }) => constant);
  const valueAt = createPointSampler(program, values);
  const enclose = createRegionSampler(program);

  function vanishesAt(x: number, y = 0): boolean {
    if (!Number.isFinite(valueAt(x, y))) return false;
    const isSaturated = program.steps.some(({ operation, target, left, right }) =>
      operation.saturates?.(values[target], values[left], values[right]),
    );
    // Terms that cancel widen the bounds just as they magnify rounding error.
    const reach = ROUNDING_REACH * Math.max(Math.abs(x), Math.abs(y), 1);
    const { low, high } = enclose(x - reach, x + reach, y - reach, y + reach);
    return !isSaturated && low <= 0 && high >= 0 && Number.isFinite(high - low);
  }

  function noiseAt(x: number, y = 0): number {
    const value = valueAt(x, y);
    program.steps.forEach(({ operation, target, left, right }) => {
      const result = operation.value(values[left], values[right]);
      const size = operation === add || operation === subtract ? Math.abs(values[left]) : 0;
      const cancels = Math.abs(result) < CANCELLED_SHARE * size;
      values[target] = cancels ? result + Number.EPSILON * size : result;
    });
    return Math.abs(values[program.result] - value);
  }

  const cost = program.steps.length + STEPS_PER_CALL;
  return Object.assign(valueAt, createRowSamplers(program), { enclose, vanishesAt, noiseAt, cost });
}
