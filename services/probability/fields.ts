import { type Distribution, MAX_TRIALS } from '../expression/distribution';
import { toPlainText } from '../formula/notation/plainText';
import { type NumberReading, readWholeNumber } from '../formula/readNumber';
import { readExactly } from './readExactly';

export type ParameterName = 'n' | 'p' | 'mu' | 'sigma';
export type FieldName = ParameterName | 'a' | 'b';

const OPEN_ENDS = { a: /^-\s*(∞|inf|infinity)$/, b: /^\+?\s*(∞|inf|infinity)$/ };

function readWithRule(
  typed: string,
  holds: (value: number) => boolean,
  rule: string,
): NumberReading {
  const reading = readExactly(typed);
  if (reading.value !== null && holds(reading.value)) return reading;
  return { value: null, error: reading.error ?? rule };
}

function readEnd(name: 'a' | 'b', typed: string): NumberReading {
  const isOpen = typed === '' || OPEN_ENDS[name].test(toPlainText(typed).text.trim());
  return isOpen ? { value: null, error: null } : readExactly(typed);
}

function withoutPercent(typed: string): string {
  return typed.replace(/^\s*([\d.,]+)\s*%\s*$/, '$1/100');
}

function readAfresh(name: FieldName, typed: string): NumberReading {
  switch (name) {
    case 'n':
      return readWholeNumber(typed, 'n', 1, MAX_TRIALS);
    case 'p':
      return readWithRule(
        withoutPercent(typed),
        (p) => p >= 0 && p <= 1,
        'p must be a number from 0 to 1',
      );
    case 'mu':
      return readWithRule(typed, Number.isFinite, 'μ must be a number');
    case 'sigma':
      return readWithRule(typed, (sigma) => sigma > 0, 'σ must be a number greater than 0');
    default:
      return readEnd(name, typed);
  }
}

/** A moving slider asks about every field on every frame. */
const lastRead = new Map<FieldName, { typed: string; reading: NumberReading }>();

/** A field's number, or what is wrong with it. Only the ends of the range may be empty. */
export function readField(name: FieldName, typed: string): NumberReading {
  const last = lastRead.get(name);
  if (last?.typed === typed) return last.reading;
  const reading = readAfresh(name, typed);
  lastRead.set(name, { typed, reading });
  return reading;
}

/** The distribution with new text in one field, which keeps its last number if the text is faulty. */
export function withField<Dist extends Distribution>(
  dist: Dist,
  name: FieldName,
  text: string,
): Dist {
  const { value, error } = readField(name, text);
  const typed = { ...dist.typed, [name]: text };
  return error ? { ...dist, typed } : { ...dist, typed, [name]: value };
}

export function hasFaultyField({ typed }: Distribution): boolean {
  return Object.entries(typed).some(([name, text]) => readField(name as FieldName, text).error);
}
