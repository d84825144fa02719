import type { ParseResult } from '../../formula/parse';
import { type NumberReading, readExactValue, requireValue } from '../../formula/readNumber';
import type { Real } from '../real';

/** Squares of values between 1 / MAX_MAGNITUDE and MAX_MAGNITUDE neither overflow nor underflow. */
const MAX_MAGNITUDE = 1e100;

export function readLocusField(parsed: ParseResult, fieldName: string): NumberReading<Real> {
  const reading = requireValue(readExactValue(parsed), fieldName);
  const magnitude = Math.abs(reading.value?.value ?? 0);
  if (magnitude > MAX_MAGNITUDE) return { value: null, error: 'Too large' };
  if (magnitude > 0 && magnitude < 1 / MAX_MAGNITUDE) return { value: null, error: 'Too small' };
  return reading;
}

export function readRadius(parsed: ParseResult): NumberReading<Real> {
  const reading = readLocusField(parsed, 'r');
  const isNegative = reading.value !== null && reading.value.value < 0;
  return isNegative ? { value: null, error: 'r is a distance, so it cannot be negative' } : reading;
}
