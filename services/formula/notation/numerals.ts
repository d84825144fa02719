import { NotationError } from './NotationError';

export interface Numeral {
  /** In JavaScript's spelling: a decimal point, and `e` before an exponent. */
  digits: string;
  /** How many characters it took up. */
  length: number;
}

const WITH_POINTS = /^[\d.]+/;
const WITH_POINTS_OR_COMMAS = /^[\d.]+(,\d[\d.]*)*/;
const EXPONENT = /^e([+-]?)(\d+)(?![\d.])/;

function checkMantissa(written: string, position: number): void {
  const ungrouped = written.replace(/,/g, '');
  if (/^[1-9]\d{0,2},\d{3}$/.test(written)) {
    const decimal = written.replace(',', '.');
    throw new NotationError(`${written} is ambiguous: write ${ungrouped} or ${decimal}`, position);
  }
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(written)) {
    throw new NotationError(`Leave out the thousands commas: write ${ungrouped}`, position);
  }
  if (!/^(\d+[.,]?\d*|\.\d+)$/.test(written)) {
    throw new NotationError(`'${written}' is not a number`, position);
  }
}

/** Reads the number that `text` starts with. */
export function readNumeral(text: string, commaIsDecimal: boolean, position: number): Numeral {
  const [written] = (commaIsDecimal ? WITH_POINTS_OR_COMMAS : WITH_POINTS).exec(text) ?? [''];
  checkMantissa(written, position);
  const mantissa = written.replace(',', '.').replace(/^\./, '0.').replace(/\.$/, '');

  const exponent = EXPONENT.exec(text.slice(written.length));
  if (!exponent) return { digits: mantissa, length: written.length };

  const [suffix, sign, size] = exponent;
  if (sign && /^\d+$/.test(written) && written !== '1') {
    const asPower = `${written}×10^${sign === '-' ? '−' : ''}${size}`;
    const asSum = `${written}×e${sign === '-' ? '−' : '+'}${size}`;
    throw new NotationError(
      `${written}${suffix} is ambiguous: write ${asPower} or ${asSum}`,
      position,
    );
  }
  return { digits: mantissa + suffix, length: written.length + suffix.length };
}
