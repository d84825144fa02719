import { formatNumber } from '../numbers/format';
import { MAX_FORMULA_LENGTH, parseFormula } from './parse';

/** Both are null for an empty field. */
export interface NumberReading {
  value: number | null;
  error: string | null;
}

/** The real value of a constant expression such as `-π/4`, as every number field takes. */
export function readNumber(typed: string): NumberReading {
  // Sliders and a first screen hold plain numbers, which need not wait for the parser to load.
  if (typed.length <= MAX_FORMULA_LENGTH && /^[-−]?\d+(\.\d+)?$/.test(typed)) {
    return { value: Number(typed.replace('−', '-')) + 0, error: null };
  }
  const { compiled, error } = parseFormula(typed, 'constant');
  if (!compiled) return { value: null, error: error?.message ?? null };
  const value = compiled(0);
  if (!Number.isFinite(value)) return { value: null, error: 'This has no finite real value' };
  return { value: value + 0, error: null };
}

/** The same for a field that must hold a whole number from `min` to `max`. */
export function readWholeNumber(
  typed: string,
  name: string,
  min: number,
  max: number,
): NumberReading {
  const { value, error } = readNumber(typed);
  // Rounded, so that 0.1 × 30 counts as the 3 that it is.
  const whole = Number(value?.toPrecision(14));
  if (Number.isInteger(whole) && whole >= min && whole <= max) return { value: whole, error: null };
  const rule = `${name} must be a whole number from ${formatNumber(min)} to ${formatNumber(max)}`;
  return { value: null, error: error ?? rule };
}
