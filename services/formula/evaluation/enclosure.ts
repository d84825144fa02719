/**
 * Interval arithmetic: bounds on every value a formula takes over a region. Bounds may be loose,
 * and hold up to rounding error. `low` is NaN where the formula is defined nowhere in the region.
 */
export interface Enclosure {
  low: number;
  high: number;
  /** True proves the formula defined and continuous throughout; false proves nothing. */
  unbroken: boolean;
}

/** Writes the bounds of an operation into `out`, and clears `out.unbroken` if it may break. */
export type RangeRule = (out: Enclosure, a: Enclosure, b: Enclosure) => void;

type Unary = (value: number) => number;

export function createEnclosure(value = 0): Enclosure {
  return { low: value, high: value, unbroken: !Number.isNaN(value) };
}

export function setNowhere(out: Enclosure): void {
  out.low = NaN;
  out.high = NaN;
  out.unbroken = false;
}

function setUnbounded(out: Enclosure): void {
  out.low = -Infinity;
  out.high = Infinity;
  out.unbroken = false;
}

/** From one value to another. An indeterminate one, such as 0·∞, could be anything. */
function setBetween(out: Enclosure, p: number, q: number): void {
  if (p <= q) {
    out.low = p;
    out.high = q;
  } else if (p > q) {
    out.low = q;
    out.high = p;
  } else {
    setUnbounded(out);
  }
}

function setHull(out: Enclosure, p: number, q: number, r: number, s = r): void {
  setBetween(out, Math.min(p, q, r, s), Math.max(p, q, r, s));
}

function holdsZero(a: Enclosure): boolean {
  return a.low <= 0 && a.high >= 0;
}

function holdsRepeat(a: Enclosure, position: number, period: number): boolean {
  return Math.ceil((a.low - position) / period) <= (a.high - position) / period;
}

export const sumRange: RangeRule = (out, a, b) => setBetween(out, a.low + b.low, a.high + b.high);

export const differenceRange: RangeRule = (out, a, b) =>
  setBetween(out, a.low - b.high, a.high - b.low);

export const productRange: RangeRule = (out, a, b) => {
  if (a.low === a.high) setBetween(out, a.low * b.low, a.low * b.high);
  else setHull(out, a.low * b.low, a.low * b.high, a.high * b.low, a.high * b.high);
};

export const quotientRange: RangeRule = (out, a, b) => {
  if (b.low < 0 && b.high > 0) return setUnbounded(out);
  if (b.low === 0 && b.high === 0) return setNowhere(out);
  if (holdsZero(b)) out.unbroken = false;
  // A divisor that only touches zero keeps its sign there.
  const low = b.low === 0 ? 0 : b.low;
  const high = b.high === 0 ? -0 : b.high;
  setHull(out, a.low / low, a.low / high, a.high / low, a.high / high);
};

export const powerRange: RangeRule = (out, base, exponent) => {
  if (base.low < 0 && holdsRepeat(exponent, 0, 1)) return setUnbounded(out);
  if (base.high < 0) return setNowhere(out);
  if (base.low < 0 || (base.low === 0 && exponent.low <= 0)) out.unbroken = false;
  const low = Math.max(base.low, 0);
  const { high } = base;
  setHull(
    out,
    low ** exponent.low,
    low ** exponent.high,
    high ** exponent.low,
    high ** exponent.high,
  );
};

export const remainderRange: RangeRule = (out, a, b) => {
  quotientRange(out, a, b);
  const turns = Math.floor(out.low);
  if (out.unbroken && turns === Math.floor(out.high)) {
    const least = turns * b.low;
    const most = turns * b.high;
    return setHull(out, a.low - least, a.low - most, a.high - least, a.high - most);
  }
  out.unbroken = false;
  setHull(out, 0, b.low, b.high);
};

/** For a function that only rises or only falls on its domain, [from, to]. */
export function monotonic(value: Unary, from = -Infinity, to = Infinity): RangeRule {
  return (out, a) => {
    if (a.high < from || a.low > to) return setNowhere(out);
    setBetween(out, value(Math.max(a.low, from)), value(Math.min(a.high, to)));
    if (a.low < from || a.high > to || !Number.isFinite(out.high - out.low)) out.unbroken = false;
  };
}

/** For a function of two values that rises with each. */
export function risingInBoth(value: (a: number, b: number) => number): RangeRule {
  return (out, a, b) => setBetween(out, value(a.low, b.low), value(a.high, b.high));
}

/** For a function that is monotonic on each side of zero, with a turn or a pole there. */
export function turningAtZero(value: Unary): RangeRule {
  const fromLeft = value(-0);
  const fromRight = value(0);
  return (out, a) => {
    if (!holdsZero(a)) return setBetween(out, value(a.low), value(a.high));
    if (!Number.isFinite(fromRight)) out.unbroken = false;
    setHull(out, value(a.low), value(a.high), fromLeft, fromRight);
  };
}

/** For a staircase. */
export function stepped(value: Unary): RangeRule {
  return (out, a) => {
    setBetween(out, value(a.low), value(a.high));
    if (out.low !== out.high) out.unbroken = false;
  };
}

/** For a sine wave with a crest at `crest`. */
export function wave(value: Unary, crest: number): RangeRule {
  return (out, a) => {
    const first = value(a.low);
    const last = value(a.high);
    out.low = holdsRepeat(a, crest + Math.PI, 2 * Math.PI) ? -1 : Math.min(first, last);
    out.high = holdsRepeat(a, crest, 2 * Math.PI) ? 1 : Math.max(first, last);
  };
}

/** For a function with a pole every π from `pole`, which can turn only midway between two. */
export function betweenPoles(value: Unary, pole: number): RangeRule {
  return (out, a) => {
    if (holdsRepeat(a, pole, Math.PI)) return setUnbounded(out);
    const midway = pole + Math.PI * (Math.floor((a.low - pole) / Math.PI) + 0.5);
    const nearestMidway = Math.min(Math.max(midway, a.low), a.high);
    setHull(out, value(a.low), value(a.high), value(nearestMidway));
  };
}
