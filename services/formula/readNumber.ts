import { evaluateReal } from '../complex/evaluate';
import type { Real } from '../complex/real';
import { formatNumber } from '../numbers/format';
import { MAX_FORMULA_LENGTH, parseFormula, type ParseResult } from './parse';

/** Both are null for an empty field. */
export interface NumberReading<Value = number> {
  value: Value | null;
  error: string | null;
}

/** The value of a parsed number field, computed exactly where possible. */
export function readExactValue({ tree, error }: ParseResult): NumberReading<Real> {
  if (!tree) return { value: null, error: error?.message ?? null };
  const { value, fault } = evaluateReal(tree);
  if (value) return { value, error: null };
  if (fault === 'Too small') return { value: null, error: 'Numbers below 10⁻³⁰⁷ are too small' };
  return { value: null, error: 'This has no finite real value' };
}

/** Turns the reading of an empty field into an error that names `fieldName`. */
export function requireValue<Value>(
  reading: NumberReading<Value>,
  fieldName: string,
): NumberReading<Value> {
  const isEmpty = reading.value === null && reading.error === null;
  return isEmpty ? { value: null, error: `Type a value for ${fieldName}` } : reading;
}

/** The real value of a constant expression such as `-π/4`, as every number field takes. */
export function readNumber(typed: string): NumberReading {
  // Sliders and a first screen hold plain numbers, which need not wait for the parser to load.
  if (typed.length <= MAX_FORMULA_LENGTH && /^[-−]?\d+(\.\d+)?$/.test(typed)) {
    return { value: Number(typed.replace('−', '-')) + 0, error: null };
  }
  const { value, error } = readExactValue(parseFormula(typed, 'constant'));
  return { value: value && value.value, error };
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
