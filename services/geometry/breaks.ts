/** A formula's value along a line, by a parameter t. */
export type Along = (t: number) => number;

/** The last parameter before a break and the first after it. */
export interface Break {
  before: number;
  after: number;
}

/** The parameter nearest `outside` at which `holds` is still true, starting from `inside`. */
export function findBoundary(
  holds: (t: number) => boolean,
  inside: number,
  outside: number,
  halvings: number,
): number {
  for (let step = 0; step < halvings; step++) {
    const middle = (inside + outside) / 2;
    if (holds(middle)) inside = middle;
    else outside = middle;
  }
  return inside;
}

/**
 * Tells a pole or jump from a steep slope by closing in on the larger change: on a slope the change
 * shrinks below `tolerance`, and at a break it never does.
 */
export function findBreak(
  valueAt: Along,
  from: number,
  to: number,
  tolerance: number,
  halvings: number,
): Break | null {
  let before = from;
  let after = to;
  let valueBefore = valueAt(before);
  let valueAfter = valueAt(after);
  for (let step = 0; step < halvings; step++) {
    if (Math.abs(valueAfter - valueBefore) <= tolerance) return null;
    // Off-centre, so that a break at a round number is not hit exactly.
    const middle = before + (after - before) * 0.4987;
    const value = valueAt(middle);
    if (Number.isNaN(value)) break;
    if (Math.abs(value - valueBefore) > Math.abs(valueAfter - value)) {
      after = middle;
      valueAfter = value;
    } else {
      before = middle;
      valueBefore = value;
    }
  }
  return { before, after };
}
