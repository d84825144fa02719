const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';

export function withTrueMinus(text: string): string {
  return text.replace(/-/g, '−');
}

export function superscript(integer: number): string {
  return String(integer)
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPTS[Number(digit)]);
}

export function subscript(whole: number): string {
  return String(whole).replace(/\d/g, (digit) => SUBSCRIPTS[Number(digit)]);
}

/**
 * A finite number for people to read, and for the parser to read back: rounded to `figures`
 * significant figures with no trailing zeros, a true minus, and ×10ⁿ when very large or small.
 */
export function formatNumber(value: number, figures = 4): string {
  const rounded = Number(value.toPrecision(figures));
  const size = Math.abs(rounded);
  if (size === 0 || (size >= 1e-4 && size < 1e7)) return withTrueMinus(String(rounded));
  const [mantissa, exponent] = rounded.toExponential().split('e');
  return `${withTrueMinus(mantissa)}×10${superscript(Number(exponent))}`;
}
