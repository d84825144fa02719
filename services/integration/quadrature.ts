import { pairs } from 'd3-array';

export interface Estimate {
  value: number;
  error: number;
}

interface Panel extends Estimate {
  from: number;
  to: number;
}

export interface Effort {
  /** The error that will do, given the value so far. */
  toleranceFor(value: number): number;
  mostSplits: number;
}

type Integrand = (at: number) => number;

// The 15-point Kronrod rule and the 7-point Gauss rule inside it, from the middle outwards.
const NODES = [
  0, 0.20778495500789848, 0.4058451513773972, 0.5860872354676911, 0.7415311855993945,
  0.8648644233597691, 0.9491079123427585, 0.9914553711208126,
];
const KRONROD_WEIGHTS = [
  0.20948214108472782, 0.20443294007529889, 0.19035057806478542, 0.1690047266392679,
  0.14065325971552592, 0.10479001032225019, 0.06309209262997856, 0.022935322010529224,
];
const GAUSS_WEIGHTS = [
  0.4179591836734694, 0, 0.3818300505051189, 0, 0.27970539148927664, 0, 0.1294849661688697, 0,
];

const MOST_ROUNDS = 50;

function panelOf(valueAt: Integrand, from: number, to: number): Panel {
  const middle = (from + to) / 2;
  const reach = (to - from) / 2;
  let kronrod = 0;
  let gauss = 0;
  for (let i = 0; i < NODES.length; i++) {
    const offset = reach * NODES[i];
    const values = i === 0 ? valueAt(middle) : valueAt(middle - offset) + valueAt(middle + offset);
    kronrod += KRONROD_WEIGHTS[i] * values;
    gauss += GAUSS_WEIGHTS[i] * values;
  }
  return { from, to, value: kronrod * reach, error: Math.abs(kronrod - gauss) * reach };
}

/** Unlike d3's sum, this keeps a NaN. */
export function totalOf(parts: Estimate[]): Estimate {
  const total = { value: 0, error: 0 };
  for (const { value, error } of parts) {
    total.value += value;
    total.error += error;
  }
  return total;
}

/** Adaptive Gauss–Kronrod quadrature, starting from a panel between each two `edges`. */
export function quadrature(
  valueAt: Integrand,
  edges: number[],
  { toleranceFor, mostSplits }: Effort,
): Estimate & { splits: number } {
  let panels = pairs(edges, (from, to) => panelOf(valueAt, from, to));
  for (let round = 0; ; round++) {
    const total = totalOf(panels);
    const tolerance = toleranceFor(total.value);
    const splits = panels.length - (edges.length - 1);
    const isSpent = splits >= mostSplits || round === MOST_ROUNDS;
    if (isSpent || !(total.error > tolerance)) return { ...total, splits };

    const worthSplitting = total.error / panels.length / 2;
    panels = panels.flatMap((panel) => {
      if (panel.error < worthSplitting) return panel;
      const middle = (panel.from + panel.to) / 2;
      return [panelOf(valueAt, panel.from, middle), panelOf(valueAt, middle, panel.to)];
    });
  }
}
