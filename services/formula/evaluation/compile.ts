import type { Tree } from '../tree';
import { createEnclosure, type Enclosure, setNowhere } from './enclosure';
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
}

function createPointSampler({ slots, steps, result }: Program): PointSampler {
  const values = slots.map(({ constant }) => constant);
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
  return Object.assign(createPointSampler(program), createRowSamplers(program), {
    enclose: createRegionSampler(program),
  });
}
