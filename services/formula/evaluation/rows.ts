import { type Program, type Step, X_SLOT, Y_SLOT } from './program';

export interface RowSamplers {
  /** f(xs[i], ys[i]) for each i. `ys` may be one number for them all. */
  points(xs: Float64Array, ys?: Float64Array | number): Float64Array;
  /** f at every pair, row by row: the value at (xs[i], ys[j]) has index j · xs.length + i. */
  grid(xs: Float64Array, ys: Float64Array): Float64Array;
}

function runOverRows(steps: Step[], rows: Float64Array[], count: number): void {
  for (const { operation, target, left, right } of steps) {
    const { kernel, value } = operation;
    const out = rows[target];
    const a = rows[left];
    const b = rows[right];
    if (kernel) {
      kernel(out, a, b, count);
    } else if (left === right) {
      for (let i = 0; i < count; i++) {
        const input = a[i];
        out[i] = value(input, input);
      }
    } else {
      for (let i = 0; i < count; i++) out[i] = value(a[i], b[i]);
    }
  }
}

/** Evaluates a program a row of samples at a time, which is what makes it fast without a JIT. */
export function createRowSamplers({ slots, steps, result }: Program): RowSamplers {
  const stepsOfX = steps.filter(({ target }) => !slots[target].followsY);
  const stepsOfY = steps.filter(({ target }) => !slots[target].followsX);
  const stepsOfBoth = steps.filter(
    ({ target }) => slots[target].followsX && slots[target].followsY,
  );
  const readPerRow = new Set([result, ...stepsOfBoth.flatMap(({ left, right }) => [left, right])]);
  const spreadAlongRow = [...readPerRow].filter(
    (slot) => slots[slot].followsY && !slots[slot].followsX,
  );

  let rows: Float64Array[] = [];

  function reserve(count: number): void {
    if (rows.length > 0 && rows[X_SLOT].length >= count) return;
    rows = slots.map(({ constant }) => new Float64Array(count).fill(constant));
  }

  return {
    points(xs, ys = 0) {
      reserve(xs.length);
      rows[X_SLOT].set(xs);
      if (typeof ys === 'number') rows[Y_SLOT].fill(ys, 0, xs.length);
      else rows[Y_SLOT].set(ys);
      runOverRows(steps, rows, xs.length);
      return rows[result].slice(0, xs.length);
    },

    grid(xs, ys) {
      const width = xs.length;
      reserve(Math.max(width, ys.length));
      rows[X_SLOT].set(xs);
      rows[Y_SLOT].set(ys);
      runOverRows(stepsOfX, rows, width);
      runOverRows(stepsOfY, rows, ys.length);

      const columns = spreadAlongRow.map((slot) => rows[slot].slice(0, ys.length));
      const resultRow = rows[result].subarray(0, width);
      const values = new Float64Array(width * ys.length);
      for (let row = 0; row < ys.length; row++) {
        for (let k = 0; k < columns.length; k++) {
          rows[spreadAlongRow[k]].fill(columns[k][row], 0, width);
        }
        runOverRows(stepsOfBoth, rows, width);
        values.set(resultRow, row * width);
      }
      return values;
    },
  };
}
