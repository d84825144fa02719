import { readNumber, requireValue } from '../../formula/readNumber';
import { spanError } from '../limits';

export type Ends<Value> = Record<'a' | 'b', Value>;

export interface IntervalReading {
  /** Null unless both ends are good. */
  interval: Ends<number> | null;
  errors: Ends<string | null>;
}

export function readInterval(typed: Ends<string>): IntervalReading {
  const a = requireValue(readNumber(typed.a), 'a');
  const b = requireValue(readNumber(typed.b), 'b');
  if (a.value === null || b.value === null) {
    return { interval: null, errors: { a: a.error, b: b.error } };
  }
  const error = spanError(a.value, b.value, 'a', 'b');
  return { interval: error ? null : { a: a.value, b: b.value }, errors: { a: error, b: error } };
}
