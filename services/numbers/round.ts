/** The nearest multiple of a decimal step, free of the error that makes 3 × 0.1 more than 0.3. */
export function roundToStep(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toPrecision(14)) + 0;
}

/** The largest power of ten that is no more than `size`. */
export function decimalStep(size: number): number {
  return Number(`1e${Math.floor(Math.log10(size))}`);
}
